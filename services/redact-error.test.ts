import { inspect } from "node:util";
import { expect, test } from "vitest";
import { redactError } from "./redact-error";

test.each([
  ["a message", new Error("No grave for Ana Reyes at 38.9125")],
  ["a message line that looks like a frame", new Error("Invalid note:\n    at Ana Reyes (38.9125:1:2)")],
  ["a cause", new Error("Save failed", { cause: new Error("Ana Reyes") })],
  ["other properties", Object.assign(new Error("Save failed"), { code: "Ana Reyes", lat: 38.9125 })],
  ["a thrown string", "Ana Reyes"],
  ["a thrown object", { message: "Ana Reyes" }],
])("removes the user's text from %s", (_title, error) => {
  expect(inspect(redactError(error))).not.toMatch(/Reyes|38\.9125/);
});

test("keeps the type, the code and the frames of a Hermes stack", () => {
  const frames = ["    at saveGrave (address at index.android.bundle:1:52210)", "    at forEach (native)"];
  const error = Object.assign(new TypeError("Ana Reyes"), {
    code: "ERR_FILE_NOT_FOUND",
    stack: ["TypeError: Ana Reyes", ...frames].join("\n"),
  });
  expect(redactError(error).stack.split("\n")).toEqual(["Error: TypeError (ERR_FILE_NOT_FOUND)", ...frames]);
});
