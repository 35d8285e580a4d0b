import { z } from "zod";
import { idSchema, timestampSchema } from "../records";

export const MAX_MESSAGES_PER_RESPONSE = 50;
/** Below the 30 s after which some proxies and mobile networks drop a silent connection. */
export const LONG_POLL_DURATION_MS = 25_000;

export const pushTokenRequestSchema = z.object({ pushToken: z.string().min(32).max(200) });

export const pollRequestSchema = pushTokenRequestSchema.extend({
  /** The server repeats a message to a device until that device acknowledges it. */
  acknowledgedIds: z.array(idSchema).max(MAX_MESSAGES_PER_RESPONSE).default([]),
  /** Holds the request until a message arrives or `LONG_POLL_DURATION_MS` passes. */
  isLongPoll: z.boolean().default(false),
});

const pushMessageSchema = z.object({
  id: idSchema,
  favorId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
});
export type PushMessage = z.output<typeof pushMessageSchema>;

export const messageListResponseSchema = z.object({ messages: z.array(pushMessageSchema) });
