import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema } from "../records";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_DISPLAY_NAME_LENGTH = 80;

const EMAIL_MESSAGE = "Enter an email address, such as ana@example.com.";

const emailSchema = z.string(EMAIL_MESSAGE).trim().toLowerCase().max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE));

/** Normalized, because keyboards encode the same accented letter in different ways. */
const passwordSchema = z
  .string()
  .normalize("NFKC")
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);

const refreshTokenSchema = z.string().min(43).max(200);

export const userSchema = z.object({
  id: idSchema,
  isGuest: z.boolean(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const userResponseSchema = z.object({ user: userSchema });

/** `token` authorizes requests for an hour. `refreshToken` obtains new tokens until the session is ended. */
export const sessionResponseSchema = z.object({
  user: userSchema,
  token: z.string(),
  refreshToken: refreshTokenSchema,
});
export type SessionResponse = z.output<typeof sessionResponseSchema>;

/** A device that supplies its own random `refreshToken` can repeat the request and get the same guest. */
export const guestRequestSchema = z.object({ refreshToken: refreshTokenSchema.optional() });
export const refreshRequestSchema = z.object({ refreshToken: refreshTokenSchema });

export const codeRequestSchema = z.object({ email: emailSchema, purpose: z.enum(["link", "reset"]) });
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const passwordCredentialSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password."),
});
export type PasswordCredential = z.output<typeof passwordCredentialSchema>;

/** A new password, with the mailed code that proves the address. */
export const verifiedCredentialSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  code: codeSchema,
});
export type VerifiedCredential = z.output<typeof verifiedCredentialSchema>;

const googleCredentialSchema = z.object({ googleIdToken: z.string().max(8000) });

export const signInRequestSchema = z.union(
  [passwordCredentialSchema, googleCredentialSchema],
  "Send an email address and a password, or a Google ID token.",
);
export type SignInRequest = z.output<typeof signInRequestSchema>;

export const linkRequestSchema = z.union(
  [verifiedCredentialSchema, googleCredentialSchema],
  "Send an email address, a password and the mailed code, or a Google ID token.",
);
export type LinkRequest = z.output<typeof linkRequestSchema>;

/** An empty name removes it. */
export const updateUserRequestSchema = z.object({ displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH) });
