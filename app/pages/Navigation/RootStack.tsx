import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { APP_NAME } from '@/components/Logo/Logo';
import { useAppSelector } from '@/hooks/useRuntime';
import { standingOf } from '@/storage/slices/sessionSlice';
import { colors } from '@/theme/theme';
import type { StackRoutes } from '@/types/navigation';
import { ChatPage } from '../Chat/ChatPage';
import { MeetupPage } from '../Chat/MeetupPage';
import { PastDealsPage } from '../Deals/PastDealsPage';
import { RatePage } from '../Deals/RatePage';
import { ListingPage } from '../Listing/ListingPage';
import { EditListingPage, NewListingPage } from '../Post/PostPage';
import { OwnListingsPage } from '../Profile/OwnListingsPage';
import { PersonPage } from '../Profile/PersonPage';
import { EditProfilePage, ProfileSetupPage } from '../Profile/ProfileFormPages';
import { SavedPage } from '../Profile/SavedPage';
import { BlockedPage } from '../Safety/BlockedPage';
import { ModerationPage } from '../Safety/ModerationPage';
import { ReportFormPage } from '../Safety/ReportFormPage';
import { RulesPage } from '../Safety/RulesPage';
import { FindListingsPage } from '../Search/FindListingsPage';
import { SignInPage } from '../SignIn/SignInPage';
import { SuspendedPage } from '../SignIn/SuspendedPage';
import { UnsentPage } from '../Unsent/UnsentPage';
import { linking } from './linking';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

/** A page about one thing is a page of its own for each such thing, so that Back returns to the last one. */
const byId = ({ params }: { params: { id: string } }): string => params.id;

/** The student's standing decides which pages exist. */
export function RootStack(): ReactElement {
  const standing = useAppSelector((state) => standingOf(state.session));
  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={{ formatter: () => APP_NAME }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {standing === 'signedOut' && <Stack.Screen name="SignIn" component={SignInPage} />}
        {standing === 'newcomer' && <Stack.Screen name="ProfileSetup" component={ProfileSetupPage} />}
        {standing === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedPage} />}
        {standing === 'member' && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Search" component={FindListingsPage} />
            <Stack.Screen name="Listing" component={ListingPage} getId={byId} />
            <Stack.Screen name="Post" component={NewListingPage} />
            <Stack.Screen name="EditListing" component={EditListingPage} />
            <Stack.Screen name="Chat" component={ChatPage} getId={byId} />
            <Stack.Screen name="Rate" component={RatePage} />
            <Stack.Screen name="Meetup" component={MeetupPage} />
            <Stack.Screen name="Person" component={PersonPage} getId={byId} />
            <Stack.Screen name="EditProfile" component={EditProfilePage} />
            <Stack.Screen name="MyListings" component={OwnListingsPage} />
            <Stack.Screen name="Saved" component={SavedPage} />
            <Stack.Screen name="PastDeals" component={PastDealsPage} />
            <Stack.Screen name="Blocked" component={BlockedPage} />
            <Stack.Screen name="Unsent" component={UnsentPage} />
            <Stack.Screen name="Report" component={ReportFormPage} />
            <Stack.Screen name="Moderation" component={ModerationPage} />
          </>
        )}
        <Stack.Screen name="Rules" component={RulesPage} navigationKey={standing} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
