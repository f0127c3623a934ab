import { THEME_SETTINGS, type User } from '@drehpunkt/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/artwork/Avatar';
import { LanguageChips } from '../../components/controls/LanguageChips';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { AppText } from '../../components/display/AppText';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/appServices';
import { useCurrentUser } from '../../session/sessionStore';
import { useSettingsStore } from '../../session/settingsStore';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { NotificationSection } from './NotificationSection';
import { useSettingsUpdate } from './useSettingsUpdate';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const user = useCurrentUser();

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ListCard>{user ? <EditProfileRow user={user} /> : <SignInRow />}</ListCard>
      <DisplaySections />
      {user && <NotificationSection user={user} />}
      {user && <AccountSection userId={user.id} />}
      <AboutSection />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}

function EditProfileRow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.displayName} photoId={user.avatarPhotoId} size={48} />}
      title={user.displayName}
      subtitle={t('profile.edit.title')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

function SignInRow(): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <ListRow
      icon={UserRound}
      title={t('common.actions.signIn')}
      subtitle={t('settings.signInHint')}
      onPress={() => requireSignIn()}
    />
  );
}

function DisplaySections(): ReactNode {
  const { t } = useTranslation();
  const theme = useSettingsStore((settings) => settings.theme);
  const { pendingSettings, updateSettings } = useSettingsUpdate();

  return (
    <>
      <Section variant="overline" title={t('settings.language')}>
        <LanguageChips onChange={(language) => updateSettings({ language })} />
      </Section>
      <Section variant="overline" title={t('settings.theme')}>
        <SegmentedControl
          options={THEME_SETTINGS}
          getLabel={(option) => t(`settings.themes.${option}`)}
          value={pendingSettings.theme ?? theme}
          onChange={(option) => updateSettings({ theme: option })}
        />
      </Section>
    </>
  );
}
