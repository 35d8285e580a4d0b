import { z } from "zod";
import { DEADLINE_MESSAGE, FAVOR_ROLES, FAVOR_STATUSES } from "../favor";
import { coordinatesSchema, createTextSchema, idSchema, timestampSchema } from "../records";

export const MAX_FAVOR_TEXT_LENGTH = 300;
export const MAX_PROOF_PHOTOS = 5;

const PROOF_PHOTOS_MESSAGE = `Add 1 to ${MAX_PROOF_PHOTOS} photos.`;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const favorTypeSchema = z.enum(["candle", "photo", "both"]);
export type FavorType = z.output<typeof favorTypeSchema>;

export const favorFormSchema = z.object({
  graveId: z.string().min(1, "Choose a grave.").pipe(idSchema),
  type: favorTypeSchema,
  message: createTextSchema(MAX_FAVOR_TEXT_LENGTH).default(""),
  deadlineDate: z.iso.date(DEADLINE_MESSAGE),
});
export type FavorFormValues = z.output<typeof favorFormSchema>;

export const createFavorRequestSchema = favorFormSchema.extend({
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).default(0),
  /** A request that is repeated with the same key returns the favor that the first one created. */
  idempotencyKey: idSchema.optional(),
});
export type CreateFavorRequest = z.output<typeof createFavorRequestSchema>;

export const proofFormSchema = z.object({
  photoIds: z.array(idSchema).min(1, PROOF_PHOTOS_MESSAGE).max(MAX_PROOF_PHOTOS, PROOF_PHOTOS_MESSAGE),
  note: createTextSchema(MAX_FAVOR_TEXT_LENGTH).default(""),
});
export type Proof = z.output<typeof proofFormSchema>;

export const submitProofRequestSchema = proofFormSchema.extend({ position: coordinatesSchema });
export type SubmitProofRequest = z.output<typeof submitProofRequestSchema>;

/** A favor as one user may see it. */
const favorSchema = z.object({
  id: idSchema,
  role: z.enum(FAVOR_ROLES),
  status: z.enum(FAVOR_STATUSES),
  type: favorTypeSchema,
  message: z.string(),
  deadline: timestampSchema,
  /** When the status changes by itself. `null` once it is final. */
  dueAt: timestampSchema.nullable(),
  otherPartyName: z.string().nullable(),
  /** `null` after the grave is deleted. */
  grave: z.object({ title: z.string(), cemeteryName: z.string().nullable() }).nullable(),
  /** What finding the grave takes. */
  site: coordinatesSchema.extend({ photoId: idSchema.nullable(), plotNote: z.string().nullable() }).nullable(),
  /** Before it is submitted, only the helper sees it, and it lists the photos uploaded so far. */
  proof: z.object({ photoIds: z.array(idSchema), note: z.string() }).nullable(),
});
export type Favor = z.output<typeof favorSchema>;

export const favorResponseSchema = z.object({ favor: favorSchema });
export const favorListResponseSchema = z.object({ favors: z.array(favorSchema) });
