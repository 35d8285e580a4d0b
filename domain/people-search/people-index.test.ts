import { expect, test } from "vitest";
import { indexPeople } from "./people-index";

function buildNamedPerson(fullName, fields = {}) {
  const [givenName, familyName] = fullName.split("/");
  return { id: fullName, givenName, familyName, ...fields };
}

function searchNames(fullNames, text) {
  return indexPeople(fullNames.map((name) => buildNamedPerson(name))).search(text);
}

test.each([
  ["lucja walesa", "Łucja/Wałęsa"],
  ["soren gross", "Søren/Groß"],
  ["obrien", "Nora/O'Brien"],
  ["o’brien", "Nora/O'Brien"],
  ["o brien", "Nora/O’Brien"],
  ["acqua", "Gina/dell'Acqua"],
  ["vanderberg", "Jan/van der Berg"],
  ["jones", "Amy/Smith-Jones"],
  ["mueller", "Otto/Müller"],
  ["Kowalski", "Zofia/Kowalska"],
  ["novakova", "Jan/Novák"],
  ["reyes ana", "Ana/Reyes"],
  ["  REY,  an ", "Ana/Reyes"],
  ["ryees", "Ana/Reyes"],
  ["reys", "Ana/Reyes"],
  ["kowla", "Zofia/Kowalska"],
  ["koval", "Zofia/Kowalska"],
  ["kwal", "Zofia/Kowalska"],
  ["koowal", "Zofia/Kowalska"],
  ["jon smith", "John/Smith"],
  ["толстая", "Лев/Толстой"],
  ["петр", "Пётр/Иванов"],
  ["νικος", "Νίκος/Παππάς"],
  ["דוד", "דָּוִד/כהן"],
  ["محمد", "مُحَمَّد/علي"],
  ["王小明", "小明/王"],
  ["김철수", "철수/김"],
  ["शर्मा", "राम/शर्मा"],
])("%j finds %s", (text, fullName) => {
  expect(searchNames(["Walter/Whitfield", fullName], text)).toEqual([fullName]);
});

test.each(["ortega", "oviedo", "washington", "oak hill", "1931", "Ana Reyes 1931–2004"])(
  "%j matches a detail",
  (text) => {
    const person = buildNamedPerson("Ana/Reyes", {
      birthName: "Ortega",
      birthDate: "1931-03-14",
      birthPlace: "Oviedo, Spain",
      deathDate: "2004",
      deathPlace: "Washington",
      burialPlace: "Oak Hill",
    });
    expect(indexPeople([person]).search(text)).toEqual([person.id]);
  },
);

test("treats a different year as no match", () => {
  expect(indexPeople([buildNamedPerson("Ana/Reyes", { birthDate: "1931" })]).search("1932")).toEqual([]);
});

test("orders exact matches before prefixes, and prefixes before typos", () => {
  expect(searchNames(["Mark/A", "Maryam/B", "Mary/C"], "mary")).toEqual(["Mary/C", "Maryam/B", "Mark/A"]);
});

test("orders the whole name before its reverse and before a longer name", () => {
  const fullNames = ["John Paul/Thomas", "Thomas/John", "John/Thomas"];
  expect(searchNames(fullNames, "john thomas")).toEqual(fullNames.toReversed());
});

test.each(["", "  ", "?!", "\ud83d", "x".repeat(100_000)])("finds no one for unusable text %#", (text) => {
  expect(searchNames(["Ana/Reyes"], text)).toEqual([]);
});

test("accepts null in optional fields", () => {
  const person = { id: "a", givenName: "Ana", familyName: null, birthName: null, birthDate: null, deletedAt: null };
  expect(indexPeople([person]).search("ana")).toEqual(["a"]);
});

test("forgets the previous name after an update", () => {
  const person = buildNamedPerson("Ana/Reyes");
  const index = indexPeople([person]);
  index.update({ ...person, familyName: "Ortega" });
  expect([index.search("reyes"), index.search("ortega"), index.search("ana")]).toEqual([[], [person.id], [person.id]]);
});

test("forgets a deleted person", () => {
  const person = buildNamedPerson("Ana/Reyes");
  const index = indexPeople([person]);
  index.update({ ...person, deletedAt: "2027-01-01T00:00:00.000Z" });
  expect(index.search("ana")).toEqual([]);
});
