import type { Person } from "../../records";
import type { ReadContext } from "./context";
import { BIRTH_FIELDS, DEATH_FIELDS, readBurial, readEventIntoNotes, readLifeEvent } from "./events";
import type { IndividualDraft } from "./individual-draft";
import { readNames } from "./names";
import { collectChildNotes, type GedcomNode } from "./node";
import { countOmission } from "./omissions";

const SEXES_BY_INITIAL: Readonly<Record<string, Person["sex"]>> = { F: "female", f: "female", M: "male", m: "male" };

/** Reads an `INDI` record. */
export function readIndividual(record: GedcomNode, index: number, id: string, context: ReadContext): IndividualDraft {
  const draft: IndividualDraft = {
    index,
    person: { id, givenName: "", familyName: "" },
    factLines: [],
    noteNodes: [],
    familyLinks: [],
    parentFamilyCount: 0,
    burialLocation: undefined,
  };
  const nameNodes: GedcomNode[] = [];
  for (let nodeIndex = 0; nodeIndex < record.children.length; nodeIndex++) {
    const node = record.children[nodeIndex];
    switch (node.tag) {
      case "NAME":
      case "_MARNM":
        nameNodes.push(node);
        break;
      case "SEX": {
        const sex = SEXES_BY_INITIAL[node.value.trim()[0]];
        if (sex) {
          draft.person.sex ??= sex;
        }
        break;
      }
      case "FAMC":
      case "FAMS":
      case "ADOP":
        draft.familyLinks.push(node);
        break;
      case "BIRT":
        readLifeEvent(node, BIRTH_FIELDS, draft, context);
        break;
      case "DEAT":
        readLifeEvent(node, DEATH_FIELDS, draft, context);
        break;
      case "BURI":
        readBurial(node, draft, context);
        break;
      case "NOTE":
      case "SNOTE":
        draft.noteNodes.push(node);
        break;
      case "TITL":
        readEventIntoNotes(node, "Title", draft, context);
        break;
      case "CHR":
      case "BAPM":
        readEventIntoNotes(node, "Baptism", draft, context);
        break;
      case "CREM":
        readEventIntoNotes(node, "Cremation", draft, context);
        break;
      default:
        countOmission(node, "omittedFact", context);
        collectChildNotes(node, draft.noteNodes);
    }
  }
  readNames(nameNodes, draft, context);
  return draft;
}
