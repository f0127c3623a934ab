import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackParams } from '../routes';
import { AdminQueueScreen } from '../screens/admin/AdminQueueScreen';
import { ModerateShopScreen } from '../screens/admin/ModerateShopScreen';
import { ModerationLogScreen } from '../screens/admin/ModerationLogScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/auth/SignInEmailScreen';
import { AddShopScreen } from '../screens/contributions/AddShopScreen';
import { ContributionsScreen } from '../screens/contributions/ContributionsScreen';
import { ReportIssueScreen } from '../screens/contributions/ReportIssueScreen';
import { ReportMenuItemScreen } from '../screens/contributions/ReportMenuItemScreen';
import { BlockedUsersScreen } from '../screens/friends/BlockedUsersScreen';
import { FriendProfileScreen } from '../screens/friends/FriendProfileScreen';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { OrderCardScreen } from '../screens/order/OrderCardScreen';
import { ClaimShopScreen } from '../screens/owner/ClaimShopScreen';
import { OwnerDashboardScreen } from '../screens/owner/OwnerDashboardScreen';
import { OwnerFactsScreen } from '../screens/owner/OwnerFactsScreen';
import { OwnerHoursScreen } from '../screens/owner/OwnerHoursScreen';
import { OwnerMenuScreen } from '../screens/owner/OwnerMenuScreen';
import { OwnerNewsScreen } from '../screens/owner/OwnerNewsScreen';
import { OwnerOffersScreen } from '../screens/owner/OwnerOffersScreen';
import { OwnerReviewsScreen } from '../screens/owner/OwnerReviewsScreen';
import { AchievementsScreen } from '../screens/profile/AchievementsScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { VisitHistoryScreen } from '../screens/profile/VisitHistoryScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShopDetailScreen } from '../screens/shop/ShopDetailScreen';
import { EditVisitScreen } from '../screens/visit/EditVisitScreen';
import { LogVisitScreen } from '../screens/visit/LogVisitScreen';
import { VisitSavedScreen } from '../screens/visit/VisitSavedScreen';
import { useSettingsStore } from '../session/settingsStore';
import { DURATIONS_MS } from '../theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** Not `presentation: 'modal'`: on iOS a native modal covers the app's sheets and toasts. */
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: DURATIONS_MS.screen,
};

/** Onboarding is part of the root route, so a deep link that opens a fresh install still reaches its screen. */
function RootScreen(): ReactNode {
  const isOnboarded = useSettingsStore((settings) => settings.onboardingStep === 'complete');
  return isOnboarded ? <TabNavigator /> : <OnboardingScreen />;
}

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RootScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ShopDetail" component={ShopDetailScreen} />
      <Stack.Screen name="OrderCard" component={OrderCardScreen} />
      <Stack.Screen name="LogVisit" component={LogVisitScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="EditVisit" component={EditVisitScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="VisitSaved" component={VisitSavedScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="ReportMenuItem" component={ReportMenuItemScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="VisitHistory" component={VisitHistoryScreen} />
      <Stack.Screen name="Achievements" component={AchievementsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="FriendProfile" component={FriendProfileScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="AddShop" component={AddShopScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="ReportIssue" component={ReportIssueScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Contributions" component={ContributionsScreen} />
      <Stack.Screen name="ClaimShop" component={ClaimShopScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="OwnerDashboard" component={OwnerDashboardScreen} />
      <Stack.Screen name="OwnerMenu" component={OwnerMenuScreen} />
      <Stack.Screen name="OwnerHours" component={OwnerHoursScreen} />
      <Stack.Screen name="OwnerFacts" component={OwnerFactsScreen} />
      <Stack.Screen name="OwnerOffers" component={OwnerOffersScreen} />
      <Stack.Screen name="OwnerNews" component={OwnerNewsScreen} />
      <Stack.Screen name="OwnerReviews" component={OwnerReviewsScreen} />
      <Stack.Screen name="AdminQueue" component={AdminQueueScreen} />
      <Stack.Screen name="ModerateShop" component={ModerateShopScreen} />
      <Stack.Screen name="ModerationLog" component={ModerationLogScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
