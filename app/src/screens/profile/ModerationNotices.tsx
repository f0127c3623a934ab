import type { User } from '@drehpunkt/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationNotices } from '../../api/moderation';
import { Banner } from '../../components/display/Banner';
import { joinDetails } from '../../i18n/textFormat';

/** Tells the user why moderators acted against them. Most users have no notice, so it has no loading or error state. */
export function ModerationNotices({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const notices = useModerationNotices(user.id, user.isSuspended).data;

  return notices?.map(({ id, kind, shopName, reason }) => (
    <Banner
      key={id}
      tone="danger"
      icon={ShieldAlert}
      title={joinDetails([t(`admin.notices.${kind}`), kind !== 'suspended' && shopName])}
      message={reason}
    />
  ));
}
