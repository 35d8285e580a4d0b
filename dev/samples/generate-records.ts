import { range } from "es-toolkit";
import { offsetPosition } from "@/domain/geo";
import { createSeededRandom } from "@/domain/random";
import { type Draft, PROFILE_ID, type RecordTypes } from "@/domain/records";
import { DEFAULT_SIMULATOR_STATE } from "../simulator-state";

type GeneratedTable = "cemeteries" | "graves" | "people" | "relations" | "profiles";
export type GeneratedRecords = { [Name in GeneratedTable]: Draft<RecordTypes[Name]>[] };
type GeneratedPerson = GeneratedRecords["people"][number];

const GIVEN_NAMES = {
  female: "Ana Maria Łucja Elena Edith Rosa Zofia Ingrid Margaret Carmen Irène Nora Olga Hannah Alice Agnes".split(" "),
  male: "Luis Jan Søren Tomás Walter Henry Piotr George Mateo Otto John William Karl René Ivan Samuel".split(" "),
};
const NAME_STARTS =
  "Ab Bar Cal Dor El Fen Gar Hal Iv Jan Kow Lind Mar Nov Ort Pet Quin Rey Sand Tor Ul Vid Wał Yar Ziel".split(" ");
const NAME_MIDDLES = ["", "a", "en", "er", "il", "o", "an", "el"];
const NAME_ENDS = "ski son berg ez ton ford ini escu ley mann ov stad".split(" ");
const GENERATION_COUNT = 12;
const PEOPLE_PER_GRAVE = 10;
const GRAVES_PER_CEMETERY = 100;
const COUSIN_MARRIAGE_RATE = 0.4;

/** Generates a deterministic family of twelve generations with frequent cousin marriages, and a grave per ten people. */
export function generateRecords(personCount: number, seed = 1): GeneratedRecords {
  const getRandom = createSeededRandom(seed);
  const getInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const pickItem = <T>(items: readonly T[]): T => items[getInteger(items.length)];
  const getHex = (length: number): string =>
    getInteger(16 ** length)
      .toString(16)
      .padStart(length, "0");
  const generateId = (): string => `${getHex(8)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(6)}${getHex(6)}`;
  const generateName = (): string => pickItem(NAME_STARTS) + pickItem(NAME_MIDDLES) + pickItem(NAME_ENDS);
  const generateDate = (year: number): string =>
    new Date(Date.UTC(year, 0, 1 + getInteger(365))).toISOString().slice(0, 10);
  const towns = range(200).map(() => `${generateName()}ville`);
  const people: GeneratedPerson[] = [];
  const relations: GeneratedRecords["relations"] = [];

  function addPerson(
    generation: number,
    familyName: string,
    sex = pickItem(["female", "male"] as const),
  ): GeneratedPerson {
    const birthYear = 1680 + generation * 27 + getInteger(10);
    const deathYear = birthYear + 45 + getInteger(45);
    const person = {
      id: generateId(),
      givenName: pickItem(GIVEN_NAMES[sex]),
      familyName,
      sex,
      birthDate: generateDate(birthYear),
      birthPlace: pickItem(towns),
      deathDate: deathYear < 2025 ? generateDate(deathYear) : undefined,
    };
    people.push(person);
    return person;
  }

  function addRelation(kind: "parent" | "spouse", from: GeneratedPerson, to: GeneratedPerson): void {
    if (people.length <= personCount) {
      relations.push({ id: generateId(), kind, fromPersonId: from.id, toPersonId: to.id });
    }
  }

  /** Marries the members of `unmarried`, to each other or to newcomers, and returns their children. */
  function addGeneration(generation: number, unmarried: GeneratedPerson[], targetCount: number): GeneratedPerson[] {
    const couples: GeneratedPerson[][] = [];
    for (let person = unmarried.pop(); person; person = unmarried.pop()) {
      const { sex, familyName } = person;
      const cousinIndex =
        getRandom() < COUSIN_MARRIAGE_RATE
          ? unmarried.findLastIndex((other) => other.sex !== sex && other.familyName !== familyName)
          : -1;
      const spouse =
        cousinIndex === -1
          ? addPerson(generation - 1, generateName(), sex === "male" ? "female" : "male")
          : unmarried.splice(cousinIndex, 1)[0];
      addRelation("spouse", person, spouse);
      couples.push(sex === "male" ? [person, spouse] : [spouse, person]);
    }
    const childCount = Math.max(targetCount - people.length, 2);
    const coupleIndexes = range(childCount).map(() => getInteger(couples.length));
    return coupleIndexes
      .sort((left, right) => left - right)
      .map((coupleIndex) => {
        const child = addPerson(generation, couples[coupleIndex][0].familyName);
        couples[coupleIndex].forEach((parent) => addRelation("parent", parent, child));
        return child;
      });
  }

  let youngest = [addPerson(0, generateName())];
  for (const generation of range(1, GENERATION_COUNT)) {
    const targetCount = Math.round(5 * (personCount / 5) ** (generation / (GENERATION_COUNT - 1)));
    youngest = addGeneration(generation, youngest, targetCount);
  }
  people.length = personCount;

  const graveCount = Math.floor(personCount / PEOPLE_PER_GRAVE);
  const cemeteries = range(Math.ceil(graveCount / GRAVES_PER_CEMETERY)).map((index) => ({
    id: generateId(),
    name: `${towns[index % towns.length]} Cemetery`,
    ...offsetPosition(DEFAULT_SIMULATOR_STATE.position, (index % 5) * 3000, Math.floor(index / 5) * 3000),
    radiusM: 300,
    isPublic: false,
  }));
  const graves = range(graveCount).map((index) => {
    const cemetery = cemeteries[Math.floor(index / GRAVES_PER_CEMETERY)];
    const id = generateId();
    people[index * 4].graveId = id;
    return {
      id,
      cemeteryId: cemetery.id,
      ...offsetPosition(cemetery, getRandom() * 400 - 200, getRandom() * 400 - 200),
      accuracyM: 5,
      plotNote: `Section ${1 + getInteger(20)}, row ${1 + getInteger(30)}`,
      createdAt: "2026-01-01T00:00:00.000Z",
    };
  });
  return {
    cemeteries,
    graves,
    people,
    relations,
    profiles: [{ id: PROFILE_ID, selfPersonId: people[personCount - 1].id }],
  };
}
