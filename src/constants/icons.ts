import type Ionicons from '@expo/vector-icons/Ionicons';
import type { TripCategory } from '../domain/trip';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_ICONS: Record<TripCategory, IconName> = {
  unclassified: 'help-circle',
  business: 'briefcase',
  commute: 'repeat',
  private: 'home',
};
