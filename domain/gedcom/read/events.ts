import { parseCoordinates } from "../../geo";
import { MAX_PLACE_LENGTH } from "../../records";
import type { ReadContext } from "./context";
import { addFactLine, fitField, type IndividualDraft } from "./individual-draft";
import { findChild, type GedcomNode, getChildValue } from "./node";

export const BIRTH_FIELDS = {
  label: "Birth",
  date: "birthDate",
  qualifier: "birthQualifier",
  place: "birthPlace",
} as const;
export const DEATH_FIELDS = {
  label: "Death",
  date: "deathDate",
  qualifier: "deathQualifier",
  place: "deathPlace",
} as const;
type LifeEventFields = typeof BIRTH_FIELDS | typeof DEATH_FIELDS;

/** A longer description of a burial is prose, not the name of a cemetery. */
const MAX_CEMETERY_NAME_LENGTH = 100;
const EMPTY_JURISDICTION = /^,|, ?(,|$)/;

interface EventDetails {
  description: string;
  dateNode: GedcomNode | undefined;
  place: string;
  address: string;
}

/** Removes the empty levels of a place hierarchy, as in ", , Ohio, USA". */
function removeEmptyJurisdictions(place: string): string {
  return place.includes(",") && EMPTY_JURISDICTION.test(place)
    ? place
        .split(",")
        .map((jurisdiction) => jurisdiction.trim())
        .filter(Boolean)
        .join(", ")
    : place;
}

export function readPlace(node: GedcomNode, context: ReadContext): string {
  const place = context.readLine(node);
  return context.isOwnExport ? place : removeEmptyJurisdictions(place);
}

/** Returns the parts of an event that can have a field, and adds the other parts to the notes. */
function readEventDetails(node: GedcomNode, label: string, draft: IndividualDraft, context: ReadContext): EventDetails {
  const description = node.value && context.readLine(node);
  const details: EventDetails = {
    // "Y" only asserts that the event happened.
    description: description === "Y" ? "" : description,
    dateNode: undefined,
    place: "",
    address: "",
  };
  for (let childIndex = 0; childIndex < node.children.length; childIndex++) {
    const child = node.children[childIndex];
    switch (child.tag) {
      case "DATE":
        details.dateNode = child;
        if (child.children.length > 0) {
          addFactLine(draft, `${label} date as written`, context.readLine(findChild(child, "PHRASE")));
        }
        break;
      case "PLAC":
        details.place = readPlace(child, context);
        break;
      case "ADDR":
        details.address = (context.readText(child) || context.readText(findChild(child, "ADR1"))).replaceAll(
          "\n",
          ", ",
        );
        break;
      case "CAUS":
        addFactLine(draft, `${label} cause`, context.readLine(child));
        break;
      case "NOTE":
      case "SNOTE":
        draft.noteNodes.push(child);
    }
  }
  return details;
}

/** The first place of an event fills the field. A different one from a repeated event goes to the notes. */
function setPlace(
  field: "birthPlace" | "deathPlace" | "burialPlace",
  label: string,
  place: string,
  draft: IndividualDraft,
  context: ReadContext,
): void {
  if (place === "" || place === draft.person[field]) {
    return;
  }
  if (draft.person[field] === undefined) {
    draft.person[field] = fitField(place, MAX_PLACE_LENGTH, `${label} place`, draft, context);
  } else {
    addFactLine(draft, `${label} place`, place);
  }
}

function addDateLine(node: GedcomNode | undefined, label: string, draft: IndividualDraft, context: ReadContext): void {
  const text = context.readLine(node);
  if (text !== "") {
    addFactLine(draft, `${label} date`, text);
    context.addWarning("dateInNotes");
  }
}

/** The first date that the field can hold fills it. Any different date keeps its original text in the notes. */
function setDate(node: GedcomNode, fields: LifeEventFields, draft: IndividualDraft, context: ReadContext): void {
  const { person } = draft;
  const lifeDate = context.readDate(node);
  if (lifeDate && person[fields.date] === undefined) {
    person[fields.date] = lifeDate.date;
    if (lifeDate.qualifier) {
      person[fields.qualifier] = lifeDate.qualifier;
    }
  } else if (!lifeDate || lifeDate.date !== person[fields.date] || lifeDate.qualifier !== person[fields.qualifier]) {
    addDateLine(node, fields.label, draft, context);
  }
}

/** Reads a `BIRT` or `DEAT` structure. */
export function readLifeEvent(
  node: GedcomNode,
  fields: LifeEventFields,
  draft: IndividualDraft,
  context: ReadContext,
): void {
  const { description, dateNode, place, address } = readEventDetails(node, fields.label, draft, context);
  if (dateNode) {
    setDate(dateNode, fields, draft, context);
  }
  if (place) {
    setPlace(fields.place, fields.label, place, draft, context);
  }
  if (address) {
    setPlace(fields.place, fields.label, address, draft, context);
  }
  if (description) {
    addFactLine(draft, fields.label, description);
  }
}

/** Reads a `BURI` structure. Ancestry and Family Tree Maker name the cemetery in its value, RootsMagic in `ADDR`. */
export function readBurial(node: GedcomNode, draft: IndividualDraft, context: ReadContext): void {
  const { description, dateNode, place, address } = readEventDetails(node, "Burial", draft, context);
  const isCemeteryName = address === "" && description.length <= MAX_CEMETERY_NAME_LENGTH;
  const cemetery = isCemeteryName ? description : address;
  const fullPlace = place.includes(cemetery) ? place : removeEmptyJurisdictions(`${cemetery}, ${place}`);
  const mapNode = findChild(findChild(node, "PLAC"), "MAP");
  if (fullPlace !== "" || mapNode) {
    draft.burialLocation ??= { place, mapNode };
  }
  setPlace("burialPlace", "Burial", fullPlace, draft, context);
  addFactLine(draft, "Burial", isCemeteryName ? "" : description);
  addDateLine(dateNode, "Burial", draft, context);
}

/** Sets the approximate coordinates of the person's burial place, from its `MAP` or from the file's place records. */
export function assignBurialPosition(
  { person, burialLocation }: IndividualDraft,
  mapNodesByPlace: ReadonlyMap<string, GedcomNode>,
): void {
  const mapNode = burialLocation && (burialLocation.mapNode ?? mapNodesByPlace.get(burialLocation.place));
  if (!mapNode) {
    return;
  }
  const result = parseCoordinates(`${getChildValue(mapNode, "LATI")}; ${getChildValue(mapNode, "LONG")}`);
  // Programs write 0, 0 for a place that they could not locate.
  if ("position" in result && (result.position.lat !== 0 || result.position.lng !== 0)) {
    person.burialLat = result.position.lat;
    person.burialLng = result.position.lng;
  }
}

/** Keeps an event that has no fields, such as a baptism, as one line of the notes. */
export function readEventIntoNotes(
  node: GedcomNode,
  label: string,
  draft: IndividualDraft,
  context: ReadContext,
): void {
  const { description, dateNode, place, address } = readEventDetails(node, label, draft, context);
  if (node.children.length === 0) {
    addFactLine(draft, label, description);
    return;
  }
  addFactLine(draft, label, [description, context.readLine(dateNode), address, place].filter(Boolean).join(", "));
}
