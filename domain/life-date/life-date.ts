import type { DateQualifier, Person } from "../records";

export interface LifeDate {
  /** YYYY, YYYY-MM or YYYY-MM-DD. */
  readonly date: string;
  readonly qualifier?: DateQualifier;
}

export type LifeDateFields = Pick<Person, "birthDate" | "birthQualifier" | "deathDate" | "deathQualifier">;

export function splitDate(date: string): [year: number, month?: number, day?: number] {
  const [year, month, day] = date.split("-").map(Number);
  return [year, month, day];
}

export function getYear(date: string): number {
  return Number.parseInt(date, 10);
}

export function getBirthDate(person: LifeDateFields): LifeDate | undefined {
  return person.birthDate ? { date: person.birthDate, qualifier: person.birthQualifier } : undefined;
}

export function getDeathDate(person: LifeDateFields): LifeDate | undefined {
  return person.deathDate ? { date: person.deathDate, qualifier: person.deathQualifier } : undefined;
}

export function createLifeDateFields(birth: LifeDate | undefined, death: LifeDate | undefined): LifeDateFields {
  return {
    birthDate: birth?.date,
    birthQualifier: birth?.qualifier,
    deathDate: death?.date,
    deathQualifier: death?.qualifier,
  };
}
