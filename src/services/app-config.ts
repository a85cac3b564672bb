import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  apiBaseUrl: z
    .url({ protocol: /^https$/, error: 'API_BASE_URL must be an https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  yandexMapsApiKey: z.string(),
  bugsnagApiKey: z.string(),
});

/** Reads the build settings that app.config.ts stores in `extra`. */
export function getAppConfig(): z.infer<typeof appConfigSchema> {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
