import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

// tsx compiles domain/ to CommonJS, in which Node cannot detect the names behind `export *`.
test.each([
  ["route", ["orderStops"]],
  ["family", ["buildFamily", "describeKinship", "layoutTree"]],
  ["people-search", ["indexPeople"]],
  ["gedcom", ["readGedcom", "writeGedcom"]],
  ["inscription", ["readInscription"]],
])("an ES module can import the functions of domain/%s by name", (directory, expectedNames) => {
  const scriptDirectory = mkdtempSync(path.join(tmpdir(), "candlewalk-exports-"));
  onTestFinished(() => rmSync(scriptDirectory, { recursive: true }));
  const scriptPath = path.join(scriptDirectory, "list-exports.mts");
  const modulePath = JSON.stringify(path.resolve("domain", directory));
  writeFileSync(scriptPath, `import * as exported from ${modulePath}; console.log(Object.keys(exported).join());`);
  const output = execFileSync(process.execPath, ["--import=tsx", scriptPath], { encoding: "utf8" });
  expect(output.trim().split(",")).toEqual(expect.arrayContaining(expectedNames));
});
