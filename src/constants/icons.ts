import type Ionicons from '@expo/vector-icons/Ionicons';
import type { SavedLocation } from '../domain/records';
import type { TripCategory } from '../domain/trip';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_ICONS: Record<TripCategory, IconName> = {
  unclassified: 'help-circle',
  business: 'briefcase',
  commute: 'repeat',
  private: 'home',
};

export const LOCATION_ICONS: Record<SavedLocation['kind'], IconName> = {
  home: 'home',
  office: 'business',
  client: 'briefcase',
  other: 'location',
};
