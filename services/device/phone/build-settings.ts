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
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
