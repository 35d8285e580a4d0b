import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { createDocumentStore } from "@/services/database/document-store";
import { createProofDrafts } from "./proof-drafts";

vi.mock("@/services/create-id", () => ({ createId: randomUUID }));

const DRAFT = { favorId: "first", deadline: "2026-11-01T23:59:59.999Z", photoIds: ["a", "b"], note: "" };
const LATER_DRAFT = { favorId: "second", deadline: "2026-11-20T23:59:59.999Z", photoIds: ["c"], note: "" };

async function saveBothDrafts() {
  const removedPhotoIds = new Set();
  const account = { key: "account", database: { documents: createDocumentStore(createMemoryStorage(), "") } };
  const drafts = createProofDrafts(account, { remove: async (name) => removedPhotoIds.add(name.split(".")[1]) });
  await Promise.all([drafts.saveDraft(DRAFT), drafts.saveDraft(LATER_DRAFT)]);
  return { drafts, removedPhotoIds };
}

test("simultaneous saves keep both drafts", async () => {
  const { drafts } = await saveBothDrafts();
  expect([await drafts.findDraft("first"), await drafts.findDraft("second")]).toEqual([DRAFT, LATER_DRAFT]);
});

test("taking a photo out of a draft removes only its files", async () => {
  const { drafts, removedPhotoIds } = await saveBothDrafts();
  await drafts.saveDraft({ ...DRAFT, photoIds: ["b"] });
  expect([...removedPhotoIds]).toEqual(["a"]);
});

test("only a draft past its deadline is removed, with its files", async () => {
  const { drafts, removedPhotoIds } = await saveBothDrafts();
  await drafts.removeExpiredDrafts("2026-11-02T00:00:00.000Z");
  expect(await drafts.findDraft("first")).toBeNull();
  expect([...removedPhotoIds]).toEqual(["a", "b"]);
});
