import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetHost } from '../components/ui/SheetHost';
import { useRole } from '../hooks/useSession';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { CaseThreadScreen } from '../screens/brokerage/CaseThreadScreen';
import { TrackerScreen } from '../screens/brokerage/TrackerScreen';
import { ListingScreen } from '../screens/browse/ListingScreen';
import { BlockedAuthorsScreen } from '../screens/community/BlockedAuthorsScreen';
import { MyPostsScreen } from '../screens/community/MyPostsScreen';
import { PostScreen } from '../screens/community/PostScreen';
import { WritePostScreen } from '../screens/community/WritePostScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { OfferDetailScreen } from '../screens/compare/OfferDetailScreen';
import { RequestDetailScreen } from '../screens/compare/RequestDetailScreen';
import { DealRoomScreen } from '../screens/deals/DealRoomScreen';
import { MyDealsScreen } from '../screens/deals/MyDealsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MatchesScreen } from '../screens/matches/MatchesScreen';
import { MembershipScreen } from '../screens/membership/MembershipScreen';
import { MyOffersScreen } from '../screens/offers/MyOffersScreen';
import { SendOfferScreen } from '../screens/offers/SendOfferScreen';
import { ChangeContactScreen } from '../screens/profile/ChangeContactScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { LegalScreen } from '../screens/profile/LegalScreen';
import { EditRequestScreen } from '../screens/requests/EditRequestScreen';
import { MyRequestsScreen } from '../screens/requests/MyRequestsScreen';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RepostRequestScreen } from '../screens/requests/RepostRequestScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import { useSessionStore } from '../stores/session.store';
import { colors } from '../theme/colors';
import type { Routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="EditRequest" component={EditRequestScreen} />
    <Stack.Screen name="RepostRequest" component={RepostRequestScreen} />
    <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="Compare" component={CompareScreen} />
    <Stack.Screen name="Matches" component={MatchesScreen} />
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="SendOffer" component={SendOfferScreen} />
    <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
    <Stack.Screen name="MyOffers" component={MyOffersScreen} />
    <Stack.Screen name="MyDeals" component={MyDealsScreen} />
    <Stack.Screen name="DealRoom" component={DealRoomScreen} />
    <Stack.Screen name="Tracker" component={TrackerScreen} />
    <Stack.Screen name="CaseThread" component={CaseThreadScreen} />
    <Stack.Screen name="Membership" component={MembershipScreen} />
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="WritePost" component={WritePostScreen} />
    <Stack.Screen name="MyPosts" component={MyPostsScreen} />
    <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
    <Stack.Screen name="Verification" component={VerificationScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

/** The session chooses which screens exist, so no screen has to send anyone to sign in. */
export function RootNavigator(): ReactElement {
  const isRestored = useSessionStore((state) => state.isRestored);
  const hasSession = useSessionStore((state) => state.session !== null);
  const role = useRole();
  if (!isRestored) return <LaunchScreen />;

  return (
    <NavigationContainer key={role} theme={THEME}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
          {!hasSession && SIGN_IN_SCREENS}
          {hasSession && !role && <Stack.Screen name="SignUp" component={SignUpScreen} />}
          {role && MAIN_SCREENS}
          <Stack.Screen
            name="Legal"
            component={LegalScreen}
            navigationKey={hasSession ? 'signed in' : 'signed out'}
          />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
