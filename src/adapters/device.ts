import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { LIMITS } from '../domain/limits';
import type { DeviceInfo } from '../services/device';

export function getDeviceInfo(): DeviceInfo {
  return {
    name: (Device.deviceName ?? Device.modelName ?? Platform.OS).slice(0, LIMITS.shortTextLength),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    languageCode: getLocales()[0].languageCode ?? 'de',
  };
}
