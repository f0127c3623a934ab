import type { Language } from '../common';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const ROLES = ['user', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

/** The only fields of a user that the client may write. */
export interface UserSettings {
  language: Language;
  theme: ThemeSetting;
  notifyFriends: boolean;
  notifyOffers: boolean;
  notifyPrices: boolean;
}

/** The document `users/{id}`; `id` is the Firebase Authentication uid. */
export interface User extends UserSettings {
  id: string;
  handle: string;
  displayName: string;
  avatarPhotoId: string | null;
  role: Role;
  isSuspended: boolean;
  friendIds: string[];
  createdAtMs: number;
}

type UserFields = Pick<User, 'id' | 'handle' | 'displayName' | 'language' | 'createdAtMs'> & Partial<User>;

export function createUser(fields: UserFields): User {
  return {
    avatarPhotoId: null,
    theme: 'system',
    role: 'user',
    isSuspended: false,
    friendIds: [],
    notifyFriends: true,
    notifyOffers: true,
    notifyPrices: true,
    ...fields,
  };
}
