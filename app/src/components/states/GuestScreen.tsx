import Bookmark from 'lucide-react-native/icons/bookmark';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { GuestState } from './GuestState';

const ARTWORK_BY_FEATURE = {
  contributions: { artwork: 'box', icon: HandHeart },
  friends: { artwork: 'plate', icon: Users },
  owner: { artwork: 'plate', icon: Store },
  profile: { artwork: 'doner', icon: Trophy },
  visit: { artwork: 'doner', icon: Star },
  watchlist: { artwork: 'durum', icon: Bookmark },
} as const;

interface GuestScreenProps {
  feature: keyof typeof ARTWORK_BY_FEATURE;
  header: ReactNode;
}

/** Replaces a screen of a feature that requires an account. */
export function GuestScreen({ feature, header }: GuestScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={header}>
      <GuestState
        {...ARTWORK_BY_FEATURE[feature]}
        title={t(`${feature}.guest.title`)}
        message={t(`${feature}.guest.message`)}
      />
    </Screen>
  );
}
