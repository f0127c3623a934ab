import { LIMITS, normalizeHandle, type User } from '@drehpunkt/domain';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SearchField } from '../../components/forms/SearchField';
import { useIncomingRequestCount } from '../../components/friends/useIncomingRequestCount';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import { useFormatters } from '../../i18n/formatters';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme';
import { Ranking } from './ranking/Ranking';
import { RequestList } from './requests/RequestList';
import { UserSearchResults } from './requests/UserSearchResults';
import { useShareInvite } from './useShareInvite';

const SECTIONS = ['ranking', 'requests'] as const;
type SectionName = (typeof SECTIONS)[number];

export function FriendsScreen({ route, navigation }: StackScreenProps<'Friends'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) return <GuestScreen feature="friends" header={<StackHeader title={t('friends.title')} />} />;

  // A deep link can replace the parameters on the mounted screen, with any text.
  const { handle = '', section } = route.params ?? {};
  return (
    <FriendsContent
      key={handle}
      user={user}
      initialSearchText={String(handle)}
      section={section === 'requests' ? 'requests' : 'ranking'}
      onSectionChange={(nextSection) => navigation.setParams({ section: nextSection })}
    />
  );
}

interface FriendsContentProps {
  user: User;
  initialSearchText: string;
  section: SectionName;
  onSectionChange: (section: SectionName) => void;
}

function FriendsContent({ user, initialSearchText, section, onSectionChange }: FriendsContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const shareInvite = useShareInvite(user.handle);
  const requestCount = useIncomingRequestCount();
  const [searchText, setSearchText] = useState(initialSearchText);
  const handlePrefix = normalizeHandle(searchText);
  const SectionContent = section === 'ranking' ? Ranking : RequestList;

  function getSectionLabel(option: SectionName): string {
    const title = t(`friends.${option}.title`);
    return option === 'requests' && requestCount > 0 ? `${title} · ${formatCount(requestCount)}` : title;
  }

  const header = (
    <StackHeader title={t('friends.title')}>
      <IconButton icon={Share} label={t('friends.invite.action')} onPress={shareInvite} />
    </StackHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <Column gap="md" style={styles.controls}>
        <SearchField
          label={t('friends.search.label')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={LIMITS.nameLength}
          autoCapitalize="none"
        />
        {handlePrefix === '' && (
          <SegmentedControl options={SECTIONS} getLabel={getSectionLabel} value={section} onChange={onSectionChange} />
        )}
      </Column>
      {handlePrefix === '' ? (
        <SectionContent user={user} />
      ) : (
        <UserSearchResults user={user} handlePrefix={handlePrefix} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
