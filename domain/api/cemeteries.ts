import { z } from "zod";
import { cemeterySchema } from "../records";

const cemeterySuggestionSchema = cemeterySchema.pick({ name: true, lat: true, lng: true, radiusM: true });

export const cemeterySuggestionResponseSchema = z.object({ suggestion: cemeterySuggestionSchema.nullable() });
