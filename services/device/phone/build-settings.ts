import Constants from "expo-constants";
import { z } from "zod";

const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  mapboxToken: z.string().optional(),
  googleClientIds: z.object({ webClientId: z.string(), iosClientId: z.string() }).optional(),
  hasCrashlytics: z.boolean(),
});

export type BuildSettings = z.output<typeof buildSettingsSchema>;

/** Reads the values that app.config.ts embedded in the build. */
export function readBuildSettings(): BuildSettings {
  const settings = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  // Xcode and Gradle embed the config in a step of their own, where app.config.ts cannot tell that this is a release.
  if (!__DEV__ && !settings.apiUrl.startsWith("https://")) {
    throw new Error(`This release build embeds API_URL "${settings.apiUrl}". Set an https:// URL in .env and rebuild.`);
  }
  return settings;
}
