import { pickBy } from "es-toolkit";
import { z } from "zod";
import {
  createLifeDateFields,
  formatLifeDate,
  getBirthDate,
  getDeathDate,
  isCertainlyBefore,
  type LifeDate,
  type LifeDateFields,
  parseLifeDate,
} from "./life-date";
import { canBeSamePlace } from "./person-places";
import { type Draft, type Person, personSchema } from "./records";

export type PersonFields = Omit<Draft<Person>, "id" | "graveId" | "burialLat" | "burialLng">;

export interface PersonFormValues extends Omit<PersonFields, keyof LifeDateFields | "sex"> {
  sex: NonNullable<Person["sex"]> | "unknown";
  /** Dates as they were typed. */
  birth: string;
  death: string;
}

function createDateSchema(today: string): z.ZodType<LifeDate | undefined, string> {
  return z.string().transform((text, context) => {
    const result = parseLifeDate(text);
    switch (result.status) {
      case "empty":
        return undefined;
      case "invalid":
        context.addIssue(result.message);
        return z.NEVER;
      case "ambiguous":
        context.addIssue("Choose which date you mean.");
        return z.NEVER;
      case "valid":
        if (result.value.date > today) {
          context.addIssue("This date is in the future.");
        }
        return result.value;
    }
  });
}

/** `today` is YYYY-MM-DD in the user's time zone. */
export function createPersonFormSchema(today: string): z.ZodType<PersonFields, PersonFormValues> {
  return personSchema
    .pick({
      givenName: true,
      familyName: true,
      birthName: true,
      birthPlace: true,
      deathPlace: true,
      burialPlace: true,
      notes: true,
    })
    .extend({
      sex: z.enum(["female", "male", "unknown"]),
      birth: createDateSchema(today),
      death: createDateSchema(today),
    })
    .refine(({ givenName, familyName }) => givenName !== "" || familyName !== "", {
      path: ["givenName"],
      message: "Enter a given name or a family name.",
      // Without this, zod skips the check while another field is invalid.
      when: () => true,
    })
    .refine(({ birth, death }) => !birth || !death || !isCertainlyBefore(death, birth), {
      path: ["death"],
      message: "The date of death is before the date of birth.",
    })
    .transform(({ sex, birth, death, ...fields }) => ({
      ...fields,
      ...createLifeDateFields(birth, death),
      sex: sex === "unknown" ? undefined : sex,
    }));
}

export function getPersonFormValues(person: Partial<Draft<Person>>): PersonFormValues {
  const birth = getBirthDate(person);
  const death = getDeathDate(person);
  return {
    givenName: person.givenName ?? "",
    familyName: person.familyName ?? "",
    birthName: person.birthName ?? "",
    sex: person.sex ?? "unknown",
    birth: birth ? formatLifeDate(birth) : "",
    birthPlace: person.birthPlace ?? "",
    death: death ? formatLifeDate(death) : "",
    deathPlace: person.deathPlace ?? "",
    burialPlace: person.burialPlace ?? "",
    notes: person.notes ?? "",
  };
}

/** Applies only the fields that differ from `initial`, so a change that synced while the form was open survives. */
export function applyPersonEdit(current: Draft<Person>, initial: Draft<Person>, fields: PersonFields): Draft<Person> {
  const changes = pickBy(fields, (value, key) => value !== initial[key]);
  const isBurialCleared = Boolean(initial.burialPlace) && !fields.burialPlace;
  // The form does not show the coordinates, so they must not outlive the place that they mark.
  const isBurialReplaced = isBurialCleared || !canBeSamePlace(initial.burialPlace, fields.burialPlace);
  return { ...current, ...changes, ...(isBurialReplaced && { burialLat: undefined, burialLng: undefined }) };
}
