import type { ReactNode } from 'react';

export function FriendProfileScreen(): ReactNode {
  return null;
}
