import { z } from "zod";
import {
  MAX_CEMETERY_RADIUS_M,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PIN_ACCURACY_M,
  MAX_PLACE_LENGTH,
  MAX_PLOT_NOTE_LENGTH,
  MAX_TRIP_STOPS,
  MIN_CEMETERY_RADIUS_M,
} from "./limits";
import { createOptionalTextSchema, createTextSchema } from "./text-schema";

/** Lower case only, because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const idSchema = z.guid().lowercase();

/** Always UTC with milliseconds, so timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** YYYY, YYYY-MM or YYYY-MM-DD. Never passed through `Date`, which shifts it by the time zone. */
const lifeDateSchema = z.string().regex(/^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/);
export const dateQualifierSchema = z.enum(["about", "before", "after"]);

const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.optional(),
});

const RADIUS_MESSAGE = `Enter a whole number of metres from ${MIN_CEMETERY_RADIUS_M} to ${MAX_CEMETERY_RADIUS_M}.`;

export const cemeterySchema = syncedRecordSchema.extend({
  ...coordinatesSchema.shape,
  name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter the cemetery's name."),
  radiusM: z.int(RADIUS_MESSAGE).min(MIN_CEMETERY_RADIUS_M, RADIUS_MESSAGE).max(MAX_CEMETERY_RADIUS_M, RADIUS_MESSAGE),
  isPublic: z.boolean(),
});

export const graveSchema = syncedRecordSchema.extend({
  ...coordinatesSchema.shape,
  cemeteryId: idSchema.optional(),
  /** Absent when the pin was set manually. */
  accuracyM: z.number().min(0).max(MAX_PIN_ACCURACY_M).optional(),
  plotNote: createOptionalTextSchema(MAX_PLOT_NOTE_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  createdAt: timestampSchema,
});

const photoSchema = syncedRecordSchema.extend({
  graveId: idSchema,
  /** The photo with the lowest index is the grave's cover. */
  sortIndex: z.int32().min(0),
  width: z.int32().positive(),
  height: z.int32().positive(),
  takenAt: timestampSchema.optional(),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  /** Identifies the photo library asset, so a repeated import is detected. */
  sourceAssetId: createOptionalTextSchema(500),
});

export const personSchema = syncedRecordSchema.extend({
  /** Either name may be empty. Both are empty only for an unnamed person from an imported tree. */
  givenName: createTextSchema(MAX_NAME_LENGTH),
  familyName: createTextSchema(MAX_NAME_LENGTH),
  birthName: createOptionalTextSchema(MAX_NAME_LENGTH),
  sex: z.enum(["female", "male"]).optional(),
  birthDate: lifeDateSchema.optional(),
  birthQualifier: dateQualifierSchema.optional(),
  birthPlace: createOptionalTextSchema(MAX_PLACE_LENGTH),
  deathDate: lifeDateSchema.optional(),
  deathQualifier: dateQualifierSchema.optional(),
  deathPlace: createOptionalTextSchema(MAX_PLACE_LENGTH),
  /** A burial that has no pin yet. Its coordinates are approximate and only center the map. */
  burialPlace: createOptionalTextSchema(MAX_PLACE_LENGTH),
  burialLat: latitudeSchema.optional(),
  burialLng: longitudeSchema.optional(),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  graveId: idSchema.optional(),
});

const relationSchema = syncedRecordSchema.extend({
  /** A `parent` relation runs from the parent to the child. */
  kind: z.enum(["parent", "spouse", "sibling"]),
  fromPersonId: idSchema,
  toPersonId: idSchema,
  /** Absent means a birth parent. */
  nature: z.enum(["adoptive", "step", "foster"]).optional(),
});

const tripStopSchema = z.object({
  graveId: idSchema,
  state: z.enum(["pending", "visited", "skipped"]),
  visitedAt: timestampSchema.optional(),
});

const tripSchema = syncedRecordSchema.extend({
  cemeteryId: idSchema,
  plannedFor: z.iso.date(),
  status: z.enum(["planned", "active", "done"]),
  /** In walking order. */
  stops: z.array(tripStopSchema).max(MAX_TRIP_STOPS, `A trip can have up to ${MAX_TRIP_STOPS} stops.`),
});

const profileSchema = syncedRecordSchema.extend({
  /** The person marked "This is me". */
  selfPersonId: idSchema.optional(),
});

/** Every device uses the same id, so an account has one profile record. */
export const PROFILE_ID = "00000000-0000-4000-8000-000000000000";

export const recordSchemas = {
  cemeteries: cemeterySchema,
  graves: graveSchema,
  photos: photoSchema,
  people: personSchema,
  relations: relationSchema,
  trips: tripSchema,
  profiles: profileSchema,
};
