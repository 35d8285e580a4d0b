import { z } from "zod";
import {
  createTextSchema,
  graveSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PLOT_NOTE_LENGTH,
  personSchema,
  recordSchemas,
} from "../records";

const pinSchema = graveSchema.pick({ lat: true, lng: true, accuracyM: true });
const storedPhotoSchema = recordSchemas.photos.omit({
  updatedAt: true,
  deletedAt: true,
  graveId: true,
  sortIndex: true,
});

export const graveDraftSchema = z.object({
  id: idSchema,
  pin: pinSchema.nullable(),
  /** `null` accepts the suggested cemetery. */
  cemeteryName: createTextSchema(MAX_NAME_LENGTH).nullable(),
  plotNote: createTextSchema(MAX_PLOT_NOTE_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  /** Recorded people and new ones, which are saved together with the grave. */
  people: z.array(personSchema.omit({ updatedAt: true, deletedAt: true })),
  photos: z.array(storedPhotoSchema),
});

/** `accuracyM` is absent when the pin was set manually. */
export type Pin = z.output<typeof pinSchema>;
export type GraveDraft = z.output<typeof graveDraftSchema>;

export function createGraveDraft(id: string): GraveDraft {
  return { id, pin: null, cemeteryName: null, plotNote: "", notes: "", people: [], photos: [] };
}
