import type { User } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHandle } from '../../i18n/textFormat';
import { Avatar } from '../artwork/Avatar';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface ProfileHeaderProps {
  user: Pick<User, 'handle' | 'displayName' | 'avatarPhotoId'>;
  /** Distinct states with a visit; 0 is not shown. */
  stateCount: number;
}

export function ProfileHeader({ user, stateCount }: ProfileHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar name={user.displayName} photoId={user.avatarPhotoId} size={60} />
      <Column isFlexible>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatHandle(user.handle)}
          {stateCount > 0 && ` · ${t('profile.stateCount', { count: stateCount })}`}
        </AppText>
      </Column>
    </Row>
  );
}
