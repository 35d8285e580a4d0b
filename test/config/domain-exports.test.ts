import { execFileSync } from "node:child_process";
import { expect, test } from "vitest";

// tsx compiles domain/ to CommonJS, in which Node cannot detect the names behind `export *`.
test.each([
  ["route", ["orderStops"]],
  ["family", ["buildFamily", "describeKinship", "layoutTree"]],
  ["people-search", ["indexPeople"]],
  ["gedcom", ["readGedcom", "writeGedcom"]],
  ["inscription", ["readInscription"]],
])("an ES module can import the functions of domain/%s by name", (directory, expectedNames) => {
  const script = `import * as module from "./domain/${directory}"; console.log(JSON.stringify(Object.keys(module)));`;
  const output = execFileSync(process.execPath, ["--import=tsx", "--input-type=module", "--eval", script]);
  expect(JSON.parse(output.toString())).toEqual(expect.arrayContaining(expectedNames));
});
