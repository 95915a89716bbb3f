import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from '@/types/navigation';

/** The web build's addresses, which make Back, reload and links work. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      ProfileSetup: 'welcome',
      Suspended: 'suspended',
      Tabs: {
        screens: {
          Home: '',
          Happening: 'happening',
          Requests: 'requests',
          Chats: 'chats',
          Profile: 'profile',
        },
      },
      Search: 'search',
      Listing: 'listings/:id',
      Post: 'post',
      EditListing: 'listings/:id/edit',
      Chat: 'chats/:id',
      Rate: 'chats/:id/rate',
      Meetup: 'chats/:id/meetup',
      Person: 'students/:id',
      EditProfile: 'profile/edit',
      MyListings: 'my-listings',
      Saved: 'saved',
      PastDeals: 'deals',
      Blocked: 'blocked',
      Unsent: 'unsent',
      Report: 'report/:targetType/:targetId',
      Moderation: 'moderation',
      Rules: 'rules',
    },
  },
};
