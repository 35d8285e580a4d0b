import { z } from "zod";
import { coordinatesSchema, personSchema, recordSchemas } from "../records";

export const NOT_SHARED_CODE = "not_shared";
export const NOT_SHARED_NOTICE = {
  title: "No longer shared",
  message: "This link was withdrawn, or part of it is missing. Ask the person who sent it for a new one.",
};

export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export type ShareLink = z.output<typeof shareLinkSchema>;

export const shareStatusSchema = z.object({ link: shareLinkSchema.nullable() });

/** Everything that the holder of a link may see. */
export const sharedGraveSchema = z.object({
  position: coordinatesSchema,
  cemeteryName: z.string().optional(),
  people: z.array(
    personSchema.pick({
      givenName: true,
      familyName: true,
      birthDate: true,
      birthQualifier: true,
      deathDate: true,
      deathQualifier: true,
    }),
  ),
  /** The cover photo is first. */
  photos: z.array(recordSchemas.photos.pick({ id: true, width: true, height: true })),
});
export type SharedGrave = z.output<typeof sharedGraveSchema>;

/** Outside `/g/`, because a phone with the app installed opens every address under `/g/` in the app. */
export function getSharedPhotoPath(token: string, photoId: string): string {
  return `/shared-graves/${token}/photos/${photoId}`;
}
