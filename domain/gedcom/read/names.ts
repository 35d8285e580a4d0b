import { MAX_NAME_LENGTH } from "../../records";
import type { ReadContext } from "./context";
import { addFactLine, fitField, type IndividualDraft } from "./individual-draft";
import { findChild, type GedcomNode } from "./node";

interface Name {
  given: string;
  surname: string;
  prefix: string;
  suffix: string;
  /** The lower-case `TYPE`, such as "birth" or "married". */
  type: string;
}

/** Captures the text before, in and after the slashes of "John /Smith/ Jr.", "John/Smith/" or "John /Smith". */
const NAME_PATTERN = /^([^/]*)\/([^/]*)(?:\/([^/]*))?$/;
/** The same captures for a name that also has slashes between alternatives: "Ann/Anna /Meier/Meyer/". */
const ALTERNATIVES_PATTERN = /^(|.*? |[^/]*)\/(.*?)(?:\/ (.*?))?\/?$/s;

/** Parses "Given /Surname/ Suffix" and "/Surname/ Given". */
function parseName(text: string, type: string): Name {
  const match = NAME_PATTERN.exec(text) ?? ALTERNATIVES_PATTERN.exec(text);
  if (!match) {
    return { given: text, surname: "", prefix: "", suffix: "", type };
  }
  const before = match[1].trim();
  const after = match[3]?.trim() ?? "";
  return { given: before || after, surname: match[2].trim(), prefix: "", suffix: before && after, type };
}

/** MyHeritage and Legacy write only the surname in `_MARNM`, and PAF writes the whole name. */
function parseMarriedName(text: string): Name {
  return parseName(text.includes("/") ? text : `/${text}/`, "married");
}

/** Completes `name` from the substructures of its `NAME` node, and returns the names that are nested in it. */
function readNamePieces(name: Name, node: GedcomNode, draft: IndividualDraft, context: ReadContext): Name[] {
  const nestedNames: Name[] = [];
  const unmarkedName = node.value.includes("/") ? undefined : name.given;
  // The line's value takes precedence over its pieces, except where it does not mark the surname.
  const prefersPieces = context.isOwnExport || (unmarkedName !== undefined && findChild(node, "SURN") !== undefined);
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
        // Family Origins leaves a slash at the end.
        name.suffix ||= context.readLine(child).replace(/\/$/, "");
        break;
      case "NOTE":
      case "SNOTE":
        draft.noteNodes.push(child);
        break;
      case "_MARNM":
        nestedNames.push(parseMarriedName(context.readLine(child)));
        break;
      case "NICK":
      case "_AKA":
      case "ROMN":
      case "FONE":
      case "TRAN":
        nestedNames.push(parseName(context.readLine(child), "aka"));
    }
  }
  if (name.given === unmarkedName && name.surname !== "" && unmarkedName.endsWith(name.surname)) {
    name.given = unmarkedName.slice(0, -name.surname.length).trim();
  }
  return nestedNames;
}

function listNames(nodes: readonly GedcomNode[], draft: IndividualDraft, context: ReadContext): Name[] {
  const names: Name[] = [];
  for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
    const node = nodes[nodeIndex];
    const text = context.readLine(node);
    const name = node.tag === "NAME" ? parseName(text, "") : parseMarriedName(text);
    names.push(name);
    if (node.children.length > 0) {
      readNamePieces(name, node, draft, context).forEach((nestedName) => names.push(nestedName));
    }
  }
  return names;
}

function formatName({ prefix, given, surname, suffix }: Name): string {
  return [given.startsWith(prefix) ? "" : prefix, given, surname, suffix].filter(Boolean).join(" ");
}

/** The first married surname becomes the family name. */
function selectNameFields(
  names: readonly Name[],
  isOwnExport: boolean,
): { given: string; familyName: string; birthName: string } {
  let given = "";
  let birthSurname = "";
  let marriedSurname: string | undefined;
  let untypedSurname = "";
  for (let nameIndex = 0; nameIndex < names.length; nameIndex++) {
    const name = names[nameIndex];
    given ||= name.given;
    if (name.type === "birth" || name.type === "maiden") {
      birthSurname ||= name.surname;
    } else if (name.type === "") {
      untypedSurname ||= name.surname;
    } else if (name.type === "married" && (name.surname !== "" || isOwnExport)) {
      marriedSurname ??= name.surname;
    }
  }
  const familyName = marriedSurname ?? (names[0]?.surname || birthSurname || untypedSurname);
  const formerName = birthSurname || untypedSurname;
  const distinctFormerName = formerName === familyName ? "" : formerName;
  return { given, familyName, birthName: isOwnExport ? birthSurname : distinctFormerName };
}

/** Sets the given, family and birth names. Other names go to the notes. */
export function readNames(nodes: readonly GedcomNode[], draft: IndividualDraft, context: ReadContext): void {
  const names = listNames(nodes, draft, context);
  const { given, familyName, birthName } = selectNameFields(names, context.isOwnExport);
  const { person } = draft;
  person.givenName = fitField(given, MAX_NAME_LENGTH, "Given names", draft, context);
  person.familyName = fitField(familyName, MAX_NAME_LENGTH, "Family name", draft, context);
  if (birthName) {
    person.birthName = fitField(birthName, MAX_NAME_LENGTH, "Birth name", draft, context);
  }
  for (let nameIndex = 0; nameIndex < names.length; nameIndex++) {
    const name = names[nameIndex];
    const isInFields =
      (name.given === given || name.given === "") &&
      (name.surname === familyName || name.surname === birthName || name.surname === "");
    if (!isInFields || name.suffix !== "" || !given.startsWith(name.prefix)) {
      addFactLine(draft, isInFields ? "Full name" : "Also known as", formatName(name));
      context.addWarning("nameInNotes");
    }
  }
}
