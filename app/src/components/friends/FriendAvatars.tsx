import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFriendIdentity } from '../../api/friends';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { Avatar } from '../artwork/Avatar';
import { Row } from '../layout/Row';

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars of the first distinct friends in `friendIds`. */
export function FriendAvatars({ friendIds }: { friendIds: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row>
      {[...new Set(friendIds)].slice(0, MAX_AVATAR_COUNT).map((friendId, index) => (
        <View key={friendId} style={[styles.ring, index > 0 && styles.overlapping]}>
          <FriendAvatar friendId={friendId} />
        </View>
      ))}
    </Row>
  );
}

function FriendAvatar({ friendId }: { friendId: string }): ReactNode {
  const { displayName, avatarPhotoId } = useFriendIdentity(friendId);
  return <Avatar name={displayName} photoId={avatarPhotoId} size={28} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: { borderWidth: 2, borderColor: colors.surface, borderRadius: RADII.pill },
  overlapping: { marginStart: -SPACING.sm },
}));
