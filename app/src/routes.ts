import type { Coordinates, ReportTarget, ShopIssueReason } from '@drehpunkt/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type CompositeScreenProps, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Map: undefined;
  Prices: { areaId?: string } | undefined;
  Feed: undefined;
  Watchlist: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  SignInEmail: undefined;
  SignInCode: { email: string };
  CreateAccount: undefined;

  Search: undefined;
  ShopDetail: { shopId: string };
  OrderCard: { shopId: string };

  LogVisit: { shopId: string };
  /** `visitId` names a stored visit or a queued one. */
  EditVisit: { visitId: string };
  VisitSaved: { visitId: string; shopId: string };
  ReportMenuItem: { shopId: string };
  VisitHistory: undefined;
  Achievements: undefined;
  EditProfile: undefined;

  Friends: { section?: 'ranking' | 'requests'; handle?: string } | undefined;
  FriendProfile: { userId: string };
  BlockedUsers: undefined;

  AddShop: { position?: Coordinates } | undefined;
  ReportIssue: { target: ReportTarget; reason?: ShopIssueReason };
  Contributions: undefined;

  ClaimShop: { shopId: string };
  OwnerDashboard: { shopId?: string } | undefined;
  OwnerMenu: { shopId: string };
  OwnerHours: { shopId: string };
  OwnerFacts: { shopId: string };
  OwnerOffers: { shopId: string };
  OwnerNews: { shopId: string };
  OwnerReviews: { shopId: string };

  AdminQueue: undefined;
  ModerateShop: { shopId: string };
  ModerationLog: undefined;

  Settings: undefined;
  DeleteAccount: undefined;
  Legal: { page: 'imprint' | 'privacy' | 'communityRules' | 'credits' };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
