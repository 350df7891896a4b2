import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

/** Stops a release build that would crash at launch, or send trips without encryption. */
function checkReleaseEnvironment({ NODE_ENV, EXPO_PUBLIC_API_URL: apiUrl }: NodeJS.ProcessEnv): void {
  if (NODE_ENV !== 'production' || z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) return;
  throw new Error(`A release build requires an https URL in EXPO_PUBLIC_API_URL; its value is "${apiUrl ?? ''}"`);
}

/** Extends app.json with the values that come from the environment. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  checkReleaseEnvironment(process.env);
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
