import { buildFamily, type Family, type FamilyMember, type FamilyRelation } from "../../family";
import { SYSTEM_ID } from "../conventions";
import type { GedcomExport } from "../types";
import { type FamilyUnit, listFamilyUnits } from "./family-units";
import { formatIndividual } from "./individual";

const LINE_TERMINATOR = "\r\n";
const HEADER_LINES = [
  "0 HEAD",
  `1 SOUR ${SYSTEM_ID}`,
  "2 NAME Candlewalk",
  "1 SUBM @U1@",
  "1 GEDC",
  "2 VERS 5.5.1",
  "2 FORM LINEAGE-LINKED",
  "1 CHAR UTF-8",
  "0 @U1@ SUBM",
  "1 NAME Candlewalk user",
];

/** GEDCOM 5.5.1 has no `PEDI` value for a stepchild. Most programs read the vendor tags `_FREL` and `_MREL`. */
const NATURE_VALUES = {
  adoptive: { pedigree: "adopted", vendor: "Adopted" },
  foster: { pedigree: "foster", vendor: "Foster" },
  step: { pedigree: undefined, vendor: "Step" },
};
const HUSBAND_TAGS = { partner: "HUSB", nature: "_FREL" };
const WIFE_TAGS = { partner: "WIFE", nature: "_MREL" };

interface OutputRecord {
  readonly xref: string;
  readonly lines: string[];
}

/** Returns the lines of a `FAM` record, and appends the pointers to it to its members' records. */
function writeFamily(
  { partnerIds, isMarried, children }: FamilyUnit,
  xref: string,
  family: Family,
  individuals: ReadonlyMap<string, OutputRecord>,
): string[] {
  const [firstSex, secondSex] = partnerIds.map((id) => family.getPerson(id)?.sex);
  const isWifeFirst = firstSex !== secondSex && (firstSex === "female" || secondSex === "male");
  const roles = (isWifeFirst ? [WIFE_TAGS, HUSBAND_TAGS] : [HUSBAND_TAGS, WIFE_TAGS]).slice(0, partnerIds.length);
  const lines = [`0 ${xref} FAM`];
  partnerIds.forEach((partnerId, index) => {
    const partner = individuals.get(partnerId);
    lines.push(`1 ${roles[index].partner} ${partner?.xref}`);
    partner?.lines.push(`1 FAMS ${xref}`);
  });
  if (isMarried) {
    lines.push("1 MARR Y");
  } else if (partnerIds.length === 2) {
    lines.push("1 _NMR Y");
  }
  for (const { personId, nature } of children) {
    const child = individuals.get(personId);
    lines.push(`1 CHIL ${child?.xref}`);
    child?.lines.push(`1 FAMC ${xref}`);
    if (nature) {
      const { pedigree, vendor } = NATURE_VALUES[nature];
      roles.forEach((role) => lines.push(`2 ${role.nature} ${vendor}`));
      if (pedigree) {
        child?.lines.push(`2 PEDI ${pedigree}`);
      }
    }
  }
  return lines;
}

/** Returns a GEDCOM 5.5.1 file, to be saved as UTF-8. Duplicate and dangling relations are left out. */
export function writeGedcom({ people, relations, burials }: GedcomExport): string {
  // The graph treats a `null` field as an absent one.
  const family = buildFamily(people as FamilyMember[], relations as FamilyRelation[]);
  const burialsByPersonId = new Map(burials.map((burial) => [burial.personId, burial]));
  const individuals = new Map<string, OutputRecord>();
  people.forEach((person, index) => {
    const xref = `@I${index + 1}@`;
    const lines = [`0 ${xref} INDI`, ...formatIndividual(person, burialsByPersonId.get(person.id))];
    individuals.set(person.id, { xref, lines });
  });
  const familyRecords = listFamilyUnits(family, Array.from(individuals.keys())).map((unit, index) =>
    writeFamily(unit, `@F${index + 1}@`, family, individuals),
  );
  const individualRecords = Array.from(individuals.values(), ({ lines }) => lines);
  return [HEADER_LINES, ...individualRecords, ...familyRecords, ["0 TRLR"]]
    .map((lines) => lines.join(LINE_TERMINATOR) + LINE_TERMINATOR)
    .join("");
}
