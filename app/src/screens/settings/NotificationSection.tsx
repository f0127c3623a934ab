import type { User } from '@drehpunkt/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Banner } from '../../components/display/Banner';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { useServices } from '../../services/appServices';
import { usePushPermission } from '../../session/usePushPermission';
import { useSettingsUpdate } from './useSettingsUpdate';

const TOGGLE_FIELDS = ['notifyFriends', 'notifyOffers', 'notifyPrices'] as const;

export function NotificationSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { pendingSettings, updateSettings } = useSettingsUpdate();

  return (
    <Section variant="overline" title={t('settings.notifications.title')}>
      <PermissionHint />
      <ListCard>
        {TOGGLE_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            title={t(`settings.notifications.${field}.title`)}
            subtitle={t(`settings.notifications.${field}.subtitle`)}
            value={pendingSettings[field] ?? user[field]}
            onChange={(value) => updateSettings({ [field]: value })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function PermissionHint(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'granted' || permission === 'checking') return null;

  return permission === 'blocked' ? (
    <Banner
      tone="accent"
      icon={BellOff}
      message={t('settings.notifications.denied')}
      action={{ label: t('settings.notifications.openSettings'), onPress: system.openSettings }}
    />
  ) : (
    <Banner
      tone="accent"
      icon={Bell}
      message={t('settings.notifications.undetermined')}
      action={{ label: t('settings.notifications.allow'), onPress: requestPermission }}
    />
  );
}
