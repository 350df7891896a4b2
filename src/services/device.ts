export interface DeviceInfo {
  /** Shown in the change log. */
  name: string;
  platform: 'android' | 'ios';
  appVersion: string;
  /** ISO 639 code of the system language. */
  languageCode: string;
}
