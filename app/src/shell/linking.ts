import { DEEP_LINK_PREFIX } from '@drehpunkt/domain';
import type { LinkingOptions } from '@react-navigation/native';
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

export function createLinkingOptions(_services: AppServices): LinkingOptions<StackParams> {
  return { prefixes: [DEEP_LINK_PREFIX], config: LINKING_CONFIG };
}
