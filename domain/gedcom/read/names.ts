import { MAX_NAME_LENGTH } from "../../records";
import type { ReadContext } from "./context";
import { addFactLine, fitField, type IndividualDraft } from "./individual-draft";
import type { GedcomNode } from "./node";

interface Name {
  given: string;
  surname: string;
  prefix: string;
  suffix: string;
  /** The lower-case `TYPE`, such as "birth" or "married". */
  type: string;
}

/** Parses "Given /Surname/ Suffix" and "/Surname/ Given". A name may contain a slash: "Ann/Anna /Meier/Meyer/". */
function parseName(text: string, type: string): Name {
  const firstSlash = text.indexOf("/");
  if (firstSlash === -1) {
    return { given: text, surname: "", prefix: "", suffix: "", type };
  }
  const lastSlash = text.lastIndexOf("/");
  const wordStartSlash = text.indexOf(" /") + 1;
  const start = firstSlash > 0 && wordStartSlash > 0 && wordStartSlash < lastSlash ? wordStartSlash : firstSlash;
  const wordEndSlash = text.indexOf("/ ", start + 1);
  const closingSlash = wordEndSlash === -1 ? lastSlash : wordEndSlash;
  const end = closingSlash > start ? closingSlash : text.length;
  const before = text.slice(0, start).trim();
  const after = text.slice(end + 1, lastSlash > end && text.endsWith("/") ? lastSlash : text.length).trim();
  const surname = text.slice(start + 1, end).trim();
  return { given: before || after, surname, prefix: "", suffix: before && after, type };
}

/** MyHeritage and Legacy write only the surname in `_MARNM`, and PAF writes the whole name. */
function parseMarriedName(text: string): Name {
  return parseName(text.includes("/") ? text : `/${text}/`, "married");
}

/** Appends the name in `node` to `names`, followed by the names nested in it. */
function collectNames(node: GedcomNode, names: Name[], draft: IndividualDraft, context: ReadContext): void {
  const text = context.readLine(node);
  if (node.tag !== "NAME") {
    names.push(node.tag === "_MARNM" ? parseMarriedName(text) : parseName(text, "aka"));
    return;
  }
  const name = parseName(text, "");
  names.push(name);
  // The line's value takes precedence over its pieces, except where it does not mark the surname.
  const prefersPieces = context.isOwnExport || (!text.includes("/") && node.children.some(({ tag }) => tag === "SURN"));
  for (const child of node.children) {
    switch (child.tag) {
      case "TYPE":
        name.type = child.value.trim().toLowerCase();
        break;
      case "GIVN":
        name.given = prefersPieces || name.given === "" ? context.readLine(child) : name.given;
        break;
      case "SURN":
        name.surname = prefersPieces || name.surname === "" ? context.readLine(child) : name.surname;
        break;
      case "NPFX":
        name.prefix = context.readLine(child);
        break;
      case "NSFX":
        name.suffix ||= context.readLine(child);
        break;
      case "NOTE":
      case "SNOTE":
        draft.noteNodes.push(child);
        break;
      case "_MARNM":
      case "NICK":
      case "_AKA":
      case "ROMN":
      case "FONE":
      case "TRAN":
        collectNames(child, names, draft, context);
    }
  }
  if (name.given === text && name.surname !== "" && text.endsWith(name.surname)) {
    name.given = text.slice(0, -name.surname.length).trim();
  }
}

function formatName({ prefix, given, surname, suffix }: Name): string {
  return [given.startsWith(prefix) ? "" : prefix, given, surname, suffix].filter(Boolean).join(" ");
}

/** Sets the given, family and birth names. A married name becomes the family name. Other names go to the notes. */
export function readNames(nodes: readonly GedcomNode[], draft: IndividualDraft, context: ReadContext): void {
  const names: Name[] = [];
  for (const node of nodes) {
    collectNames(node, names, draft, context);
  }
  let given = "";
  let birthSurname = "";
  let marriedSurname: string | undefined;
  let untypedSurname = "";
  for (const name of names) {
    given ||= name.given;
    if (name.type === "birth" || name.type === "maiden") {
      birthSurname ||= name.surname;
    } else if (name.type === "") {
      untypedSurname ||= name.surname;
    } else if (name.type === "married" && (name.surname !== "" || context.isOwnExport)) {
      marriedSurname ??= name.surname;
    }
  }
  const familyName = marriedSurname ?? (names[0]?.surname || birthSurname || untypedSurname);
  const birthName = birthSurname || untypedSurname;

  const { person } = draft;
  person.givenName = fitField(given, MAX_NAME_LENGTH, "Given names", draft, context);
  person.familyName = fitField(familyName, MAX_NAME_LENGTH, "Family name", draft, context);
  if (birthName && (birthName !== familyName || (context.isOwnExport && birthSurname))) {
    person.birthName = fitField(birthName, MAX_NAME_LENGTH, "Birth name", draft, context);
  }
  for (const name of names) {
    const isInFields =
      (name.given === given || name.given === "") &&
      (name.surname === familyName || name.surname === birthName || name.surname === "");
    if (!isInFields || name.suffix !== "" || !given.startsWith(name.prefix)) {
      addFactLine(draft, isInFields ? "Full name" : "Also known as", formatName(name));
      context.addWarning("nameInNotes");
    }
  }
}
