import { mapValues } from "es-toolkit";
import { offsetPosition } from "@/domain/geo";
import { formatPersonName } from "@/domain/person-name";
import { type Draft, type Grave, type Photo, PROFILE_ID, type Relation } from "@/domain/records";
import type { OpenAccount } from "@/services/accounts/account-manager";
import { createId } from "@/services/create-id";
import { storePhoto } from "@/services/photos/store-photo";
import { browserPhotoFiles } from "../devices/photo-files";
import { addLibraryPhoto } from "../devices/photo-library";
import { useSimulator } from "../simulator";
import { drawHeadstone } from "./draw-headstone";
import { SAMPLE_GRAVES, SAMPLE_PEOPLE, SAMPLE_SELF } from "./sample-family";

function getInscription(personKey: string): string[] {
  const person = SAMPLE_PEOPLE[personKey];
  return [
    formatPersonName(person).toUpperCase(),
    `${person.birthDate?.slice(0, 4)} - ${person.deathDate?.slice(0, 4)}`,
  ];
}

/** Adds the sample family to `account`, with its cemetery just north of the simulated position. */
export async function loadSampleFamily(account: OpenAccount): Promise<void> {
  const origin = useSimulator.getState().position;
  const cemetery = {
    id: createId(),
    name: "Oak Hill Cemetery",
    ...offsetPosition(origin, 0, 80),
    radiusM: 140,
    isPublic: false,
  };
  const people = mapValues(SAMPLE_PEOPLE, (person) => ({ ...person, id: createId() }));
  const relations: Draft<Relation>[] = [];
  const graves: Draft<Grave>[] = [];
  const photos: Draft<Photo>[] = [];

  for (const { id, parents = [], spouse } of Object.values(people)) {
    for (const parent of parents) {
      relations.push({ id: createId(), kind: "parent", fromPersonId: people[parent].id, toPersonId: id });
    }
    if (spouse) {
      relations.push({ id: createId(), kind: "spouse", fromPersonId: people[spouse].id, toPersonId: id });
    }
  }
  for (const [index, sample] of SAMPLE_GRAVES.entries()) {
    const graveId = createId();
    graves.push({
      id: graveId,
      cemeteryId: cemetery.id,
      ...offsetPosition(origin, sample.eastM, sample.northM),
      accuracyM: 4,
      plotNote: sample.plotNote,
      createdAt: new Date().toISOString(),
    });
    for (const key of sample.people) {
      people[key].graveId = graveId;
    }
    const uri = URL.createObjectURL(await drawHeadstone(sample.people.flatMap(getInscription), index));
    photos.push({
      ...(await storePhoto(browserPhotoFiles, account.key, { uri, takenAtMs: null })),
      graveId,
      sortIndex: 0,
    });
  }
  const profiles = [{ id: PROFILE_ID, selfPersonId: people[SAMPLE_SELF].id }];
  await account.database.commit({
    save: { cemeteries: [cemetery], graves, photos, people: Object.values(people), relations, profiles },
  });
}

const LIBRARY_SAMPLES = [
  { lines: ["CLARA WHITFIELD", "1902 - 1987"], eastM: 20 },
  { lines: ["CLARA WHITFIELD", "1902 - 1987"], eastM: 22 },
  { lines: ["IN MEMORY OF", "HENRY ASHBY", "1888 - 1951"], eastM: 60 },
  { lines: ["MARTHA COLE", "1915 - 2001"], eastM: null },
];

/** Adds drawn headstones to the simulated library: two groups near the simulated position and one without GPS. */
export async function addSampleLibraryPhotos(): Promise<void> {
  const origin = useSimulator.getState().position;
  for (const [index, { lines, eastM }] of LIBRARY_SAMPLES.entries()) {
    await addLibraryPhoto({
      id: `sample-${index}`,
      blob: await drawHeadstone(lines, index),
      takenAtMs: Date.UTC(2024, 10, 1, 12, index),
      position: eastM === null ? null : offsetPosition(origin, eastM, 15),
    });
  }
}
