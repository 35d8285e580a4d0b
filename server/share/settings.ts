import { z } from "zod";

const storeUrlSchema = z.url({ protocol: /^https$/, error: "Expected an https:// URL" }).optional();

export const shareSettingsSchema = z.object({
  /** Every visitor can read it in the page, so a secret token is refused. */
  MAPBOX_TOKEN: z.string().trim().startsWith("pk.", 'Expected a public token, which starts with "pk."').optional(),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .regex(/^[A-Z\d]{10}$/, "Expected 10 capital letters or digits")
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .toUpperCase()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, "Expected SHA-256 fingerprints, as in 14:6D:E9:…")))
    .optional(),
});

export type ShareSettings = z.output<typeof shareSettingsSchema>;
