import type { Visit } from '@drehpunkt/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFriendIdentity, useFriendShopVisits } from '../../api/friends';
import { useNow } from '../../catalog/useNow';
import { Avatar } from '../../components/artwork/Avatar';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Stars } from '../../components/display/Stars';
import { FriendAvatars } from '../../components/friends/FriendAvatars';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { Sheet } from '../../components/overlays/Sheet';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { SIZES } from '../../theme';

/** Renders nothing unless a friend is known to have visited the shop. */
export function FriendVisits({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: visits = [] } = useFriendShopVisits(shopId, useCurrentUser()?.friendIds ?? []);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (visits.length === 0) return null;

  function openProfile(userId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('FriendProfile', { userId });
  }

  const title = t('friends.shopVisitors', { count: visits.length });
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Row gap="sm" style={styles.row}>
          <FriendAvatars friendIds={visits.map((visit) => visit.userId)} />
          <Column isFlexible>
            <AppText variant="label">{title}</AppText>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <ListCard>
          {visits.map((visit) => (
            <FriendVisitRow key={visit.id} visit={visit} onPress={() => openProfile(visit.userId)} />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

function FriendVisitRow({ visit, onPress }: { visit: Visit; onPress: () => void }): ReactNode {
  const age = useFormatters().formatAge(visit.visitedAtMs, useNow());
  const { displayName, avatarPhotoId } = useFriendIdentity(visit.userId);
  return (
    <ListRow
      title={displayName}
      subtitle={age}
      leading={<Avatar name={displayName} photoId={avatarPhotoId} />}
      trailing={<Stars stars={visit.stars} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
});
