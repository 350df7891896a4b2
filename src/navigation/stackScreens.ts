import type { ComponentType } from 'react';
import { OdometerScreen } from '../screens/odometer/OdometerScreen';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { AddTripScreen } from '../screens/tripDetail/AddTripScreen';
import { ChangeLogScreen } from '../screens/tripDetail/ChangeLogScreen';
import { SplitTripScreen } from '../screens/tripDetail/SplitTripScreen';
import { TripDetailScreen } from '../screens/tripDetail/TripDetailScreen';
import type { RootStackParamList, StackScreenProps } from './routes';
import { TabNavigator } from './TabNavigator';

/** The component of each route. The first is the initial route. */
export const STACK_SCREENS: { [Name in keyof RootStackParamList]?: ComponentType<StackScreenProps<Name>> } = {
  Tabs: TabNavigator,

  // Trips
  TripDetail: TripDetailScreen,
  ChangeLog: ChangeLogScreen,
  SplitTrip: SplitTripScreen,
  AddTrip: AddTripScreen,

  // Records
  Odometer: OdometerScreen,

  // Settings
  Permissions: PermissionsScreen,
};
