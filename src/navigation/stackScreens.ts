import type { ComponentType } from 'react';
import { OdometerScreen } from '../screens/odometer/OdometerScreen';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { RecordingSettingsScreen } from '../screens/recording/RecordingSettingsScreen';
import { AddTripScreen } from '../screens/tripDetail/AddTripScreen';
import { ChangeLogScreen } from '../screens/tripDetail/ChangeLogScreen';
import { SplitTripScreen } from '../screens/tripDetail/SplitTripScreen';
import { TripDetailScreen } from '../screens/tripDetail/TripDetailScreen';
import { DataScreen } from '../screens/settings/data/DataScreen';
import { DeleteAccountScreen } from '../screens/settings/data/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RateFormScreen } from '../screens/settings/rates/RateFormScreen';
import { RatesScreen } from '../screens/settings/rates/RatesScreen';
import { SubscriptionScreen } from '../screens/settings/subscription/SubscriptionScreen';
import { CompaniesScreen } from '../screens/records/CompaniesScreen';
import { CompanyFormScreen } from '../screens/records/CompanyFormScreen';
import { PartnerFormScreen } from '../screens/records/PartnerFormScreen';
import { PartnersScreen } from '../screens/records/PartnersScreen';
import { SavedLocationFormScreen } from '../screens/records/SavedLocationFormScreen';
import { SavedLocationsScreen } from '../screens/records/SavedLocationsScreen';
import { VehicleFormScreen } from '../screens/records/VehicleFormScreen';
import { VehiclesScreen } from '../screens/records/VehiclesScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import type { RootStackParamList, StackScreenProps } from './routes';
import { TabNavigator } from './TabNavigator';

/** The component of each route. The first is the initial route. */
export const STACK_SCREENS: { [Name in keyof RootStackParamList]?: ComponentType<StackScreenProps<Name>> } = {
  Tabs: TabNavigator,

  // Trips
  ReviewQueue: ReviewQueueScreen,
  TripDetail: TripDetailScreen,
  ChangeLog: ChangeLogScreen,
  SplitTrip: SplitTripScreen,
  AddTrip: AddTripScreen,

  // Records
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
  Companies: CompaniesScreen,
  CompanyForm: CompanyFormScreen,
  Partners: PartnersScreen,
  PartnerForm: PartnerFormScreen,
  SavedLocations: SavedLocationsScreen,
  SavedLocationForm: SavedLocationFormScreen,
  Odometer: OdometerScreen,

  // Settings
  Rates: RatesScreen,
  RateForm: RateFormScreen,
  Subscription: SubscriptionScreen,
  Data: DataScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
  RecordingSettings: RecordingSettingsScreen,
  Permissions: PermissionsScreen,
};
