import { z } from "zod";

/** The body of every refusal. `message` is written for the user, and `code` is for programs. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** A success always has a body, because a captive portal can answer any request with an empty 200. */
export const okResponseSchema = z.object({ ok: z.literal(true) });
export const OK_RESPONSE: z.output<typeof okResponseSchema> = { ok: true };
