import { DEEP_LINK_PREFIX } from '@drehpunkt/domain';
import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { StackParams } from '../routes';
import type { AppServices } from '../services/appServices';

/** The paths match the link builders in `domain/src/deepLinks.ts`. */
const LINKING_CONFIG: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Map: '', Prices: 'prices', Feed: 'feed', Watchlist: 'watchlist', Profile: 'profile' } },
    ShopDetail: 'shops/:shopId',
    Friends: 'friends',
    FriendProfile: 'friends/:userId',
    Contributions: 'contributions',
    OwnerDashboard: 'owner',
    AdminQueue: 'admin',
    Settings: 'settings',
  },
};

/** The native module retains the last link, which would otherwise open again after a reload or a crash. */
function consumeLinkUrl(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

/** A tap on a notification is handled like the deep link that the notification carries. */
export function createLinkingOptions({ push }: AppServices): LinkingOptions<StackParams> {
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config: LINKING_CONFIG,
    // Asynchronous, so that the screens mount after the container and their back handlers take precedence over its own.
    getInitialURL: async () => push.consumeLaunchUrl() ?? consumeLinkUrl(),
    subscribe(openUrl) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => {
        Linking.clearInitialURL();
        openUrl(url);
      });
      const stopWatchingTaps = push.watchTaps(openUrl);
      return () => {
        linkSubscription.remove();
        stopWatchingTaps();
      };
    },
  };
}
