import { expect, test } from "vitest";
import { buildPerson } from "@/test/support/record-builders";
import { getPeopleDirectoryStore } from "./people-directory";
import { createRecordStore } from "./record-store";

function openDirectory(people) {
  const records = createRecordStore();
  records.applyBatch({ people });
  return { records, getDirectory: getPeopleDirectoryStore(records).getState };
}

test("finds everyone before background indexing has finished", () => {
  const { getDirectory } = openDirectory(Array.from({ length: 1500 }, () => buildPerson()));
  expect(getDirectory().search("ana")).toHaveLength(1500);
});

test("applies a later batch to the search results and the sorted list", () => {
  const [ana, luis] = [buildPerson(), buildPerson({ givenName: "Luis" })];
  const { records, getDirectory } = openDirectory([ana, luis]);
  getDirectory().listSorted("givenName");
  const renamed = { ...ana, givenName: "Pilar" };
  records.applyBatch({ people: [renamed] });
  expect(getDirectory().search("pilar")).toEqual([renamed]);
  expect(getDirectory().listSorted("givenName")).toMatchObject([{ person: luis }, { person: renamed }]);
});
