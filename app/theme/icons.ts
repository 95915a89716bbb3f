import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Category } from '@campus/contract';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  textbooks: 'book-outline',
  bikes: 'bicycle-outline',
  furniture: 'bed-outline',
  electronics: 'laptop-outline',
  clothing: 'shirt-outline',
  other: 'pricetag-outline',
  free: 'gift-outline',
  tutoring: 'school-outline',
  'project partners': 'bulb-outline',
  teammates: 'people-outline',
  'pickup games': 'basketball-outline',
  rides: 'car-outline',
  'lost & found': 'key-outline',
  'club signups': 'clipboard-outline',
  parties: 'musical-notes-outline',
  'campus events': 'megaphone-outline',
  'club events': 'flag-outline',
  sublease: 'business-outline',
  'roommate wanted': 'person-add-outline',
  'room for rent': 'home-outline',
};
