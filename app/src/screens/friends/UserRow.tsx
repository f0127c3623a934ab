import type { UserSummary } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/artwork/Avatar';
import { ListRow } from '../../components/layout/ListRow';
import { formatHandle } from '../../i18n/textFormat';

interface UserRowProps {
  user: UserSummary;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function UserRow({ user: { handle, avatarPhotoId }, ...rowProps }: UserRowProps): ReactNode {
  return (
    <ListRow title={formatHandle(handle)} leading={<Avatar name={handle} photoId={avatarPhotoId} />} {...rowProps} />
  );
}
