import type { RankingEntry } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { useStackNavigation } from '../../../routes';
import { useCurrentUser } from '../../../session/sessionStore';

export function useRankingName({ profile }: RankingEntry): string {
  const { t } = useTranslation();
  return profile.id === useCurrentUser()?.id ? t('friends.you') : profile.displayName;
}

interface RankingLinkProps {
  entry: RankingEntry;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the entry's profile. Its label states the rank, the name and the count. */
export function RankingLink({ entry, ...touchableProps }: RankingLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { profile, rank, visitCount } = entry;
  const isOwn = profile.id === useCurrentUser()?.id;
  const labelParts = [
    t('friends.ranking.rank', { rank }),
    useRankingName(entry),
    t('profile.visitCount', { count: visitCount }),
  ];

  function openProfile(): void {
    if (isOwn) navigation.popTo('Tabs', { screen: 'Profile' });
    else navigation.navigate('FriendProfile', { userId: profile.id });
  }

  return <Touchable aria-label={labelParts.join(', ')} onPress={openProfile} {...touchableProps} />;
}
