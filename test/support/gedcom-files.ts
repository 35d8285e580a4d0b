import { readGedcom } from "@/domain/gedcom";

/** Wraps `records` in a header and a trailer. Lines may be separated by " | ". */
export function buildGedcomText(records, header = "1 CHAR UTF-8") {
  return ["0 HEAD", header, ...[records].flat(), "0 TRLR", ""].join("\n").replaceAll(" | ", "\n");
}

/** Ids count from "1" in file order, people first. */
export function readBytes(bytes, onProgress) {
  let idCount = 0;
  return readGedcom(new Uint8Array(bytes), () => String(++idCount), onProgress);
}

export function readRecords(records, header) {
  return readBytes(Buffer.from(buildGedcomText(records, header)));
}

/** Reads one `INDI` record that consists of `lines`, and returns its fields without the id. */
export async function readPerson(lines, header) {
  const { id, ...fields } = (await readRecords(`0 @I1@ INDI | ${lines}`, header)).people[0];
  return fields;
}

export const FAMILY_RECORDS = [
  "0 @I1@ INDI | 1 NAME Elena /Reyes/ | 2 NICK Nena | 1 SEX F | 1 BIRT | 2 DATE 2 MAY 1958 | 1 OCCU Nurse",
  "0 @I2@ INDI | 1 NAME Ana /Ortega/ | 2 _MARNM Reyes | 1 SEX F | 1 BIRT | 2 DATE 14 MAR 1931 | 1 DEAT | 2 DATE 2004",
  "1 BURI | 2 PLAC Glenwood Cemetery | 3 MAP | 4 LATI N38.9235 | 4 LONG W77.0055",
  "0 @I3@ INDI | 1 NAME Luis /Reyes/ | 1 SEX M | 1 BIRT | 2 DATE 1928 | 2 PLAC Toledo | 1 DEAT | 2 DATE 1997",
  "0 @I4@ INDI | 1 NAME Tomás /Ortega/ | 1 SEX M | 1 BIRT | 2 DATE BET 1900 AND 1902",
  "0 @F1@ FAM | 1 HUSB @I3@ | 1 WIFE @I2@ | 1 CHIL @I1@ | 1 MARR | 2 DATE 1955",
  "0 @F2@ FAM | 1 HUSB @I4@ | 1 CHIL @I2@",
  "0 @S1@ SOUR | 1 TITL Parish register",
];
