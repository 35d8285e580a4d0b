import { z } from "zod";
import { cemeterySchema, coordinatesSchema } from "../records";

/** Accepts a unit and digit grouping, as in "1,200 m". */
export const radiusTextSchema = z
  .string()
  .transform((text) => Number(text.replace(/\s|m\s*$|[.,](?=\d{3}\D*$)/gi, "")))
  .pipe(cemeterySchema.shape.radiusM);

export const cemeteryFormSchema = cemeterySchema
  .pick({ name: true, isPublic: true })
  .extend({ center: coordinatesSchema, radiusM: radiusTextSchema });
