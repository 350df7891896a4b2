import { z } from 'zod';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import type { DeviceInfo } from '../services/device';
import type { DeviceStorage } from './deviceStorage';

export const LANGUAGE_PREFERENCES = ['system', 'de', 'en'] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

const LANGUAGE_PREFERENCE: StoredValue<LanguagePreference> = {
  key: 'languagePreference',
  schema: z.enum(LANGUAGE_PREFERENCES),
  defaultValue: 'system',
};

export function getLanguagePreference({ database }: DeviceStorage): LanguagePreference {
  return readValue(database, LANGUAGE_PREFERENCE);
}

export function storeLanguagePreference({ database }: DeviceStorage, preference: LanguagePreference): void {
  writeValue(database, LANGUAGE_PREFERENCE, preference);
}

/** Returns the ISO 639 code of the language that the user chose, or of the system language. */
export function getPreferredLanguageCode(deviceStorage: DeviceStorage, device: DeviceInfo): string {
  const preference = getLanguagePreference(deviceStorage);
  return preference === 'system' ? device.languageCode : preference;
}
