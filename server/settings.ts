import { pickBy } from "es-toolkit";
import { z } from "zod";
import { shareSettingsSchema } from "./share/settings";

/** The settings that routes read. */
const appSettingsSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
  /** The number of reverse proxies in front of the server. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .default([]),
  ...shareSettingsSchema.shape,
});

const settingsSchema = appSettingsSchema.extend({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  PORT: z.coerce.number().int().min(0).max(65_535),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@"),
  PHOTO_DIR: z.string(),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type AppSettings = z.output<typeof appSettingsSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const values = pickBy(environment, (value) => Boolean(value?.trim()));
  const result = schema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in values ? `${name} is invalid: ${message}` : `${name} is not set`;
    });
    throw new Error(problems.join("\n"));
  }
  return result.data;
}

export function readAppSettings(environment: Environment): AppSettings {
  return parseEnvironment(appSettingsSchema, environment);
}

/** Throws an error that names each missing or invalid variable. */
export function readSettings(environment: Environment): z.output<typeof settingsSchema> {
  return parseEnvironment(settingsSchema, environment);
}
