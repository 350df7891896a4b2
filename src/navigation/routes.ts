import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/records';
import type { TripCategory, TripStatus } from '../domain/trip';

/** A filter that another screen opens the trip list with. `from` and `to` are inclusive. */
export interface TripListPreset {
  statuses?: TripStatus[];
  category?: TripCategory;
  companyId?: string;
  from?: LocalDate;
  to?: LocalDate;
}

export type TabParamList = {
  Trips: { preset?: TripListPreset } | undefined;
  Overview: undefined;
  Exports: undefined;
  Settings: undefined;
};

/** A form route without an ID creates a record. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TripDetail: { tripId: string };
  ChangeLog: { tripId: string };
  SplitTrip: { tripId: string };
  AddTrip: undefined;
  ReviewQueue: undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string };
  Odometer: { vehicleId: string };
  Companies: undefined;
  CompanyForm: { companyId?: string };
  Partners: undefined;
  PartnerForm: { partnerId?: string };
  SavedLocations: undefined;
  /** `tripId` and `tripEnd` prefill a new location from one end of a trip. */
  SavedLocationForm: { locationId?: string; tripId?: string; tripEnd?: 'start' | 'end' };
  Rates: undefined;
  RateForm: { periodId?: string };
  RecordingSettings: undefined;
  Permissions: undefined;
  Subscription: undefined;
  Data: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
