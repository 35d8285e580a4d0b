import { sortBy, uniq } from "es-toolkit";
import { formatList } from "../text";
import type { Family } from "./graph";
import { createKinshipFinder, type Kinship } from "./kinship";
import type { Lineage } from "./lineage";

type WordForm = "female" | "male" | "neutral" | "plural";

const NOUNS = {
  parent: { female: "mother", male: "father", neutral: "parent", plural: "parents" },
  child: { female: "daughter", male: "son", neutral: "child", plural: "children" },
  sibling: { female: "sister", male: "brother", neutral: "sibling", plural: "siblings" },
  spouse: { female: "wife", male: "husband", neutral: "spouse", plural: "spouses" },
  parentSibling: { female: "aunt", male: "uncle", neutral: "aunt or uncle", plural: "aunts and uncles" },
  siblingChild: { female: "niece", male: "nephew", neutral: "niece or nephew", plural: "nieces and nephews" },
  cousin: { female: "cousin", male: "cousin", neutral: "cousin", plural: "cousins" },
} satisfies Record<string, Record<WordForm, string>>;

const ORDINAL_WORDS = "first second third fourth fifth sixth seventh eighth ninth tenth".split(" ");
const REMOVAL_WORDS = ["once", "twice", ..."three four five six seven eight nine ten".split(" ").map(formatTimes)];
const MAX_REPEATED_GREATS = 2;
const MAX_LISTED_TERMS = 3;

function formatTimes(count: string | number): string {
  return `${count} times`;
}

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ["th", "st", "nd", "rd"][value % 10]) || "th"}`;
}

function formatGreatPrefix(count: number): string {
  return count > MAX_REPEATED_GREATS ? `${formatOrdinal(count)} great-` : "great-".repeat(count);
}

function formatCousin(degree: number, removal: number, form: WordForm): string {
  const term = `${ORDINAL_WORDS[degree - 1] ?? formatOrdinal(degree)} ${NOUNS.cousin[form]}`;
  return removal === 0 ? term : `${term} ${REMOVAL_WORDS[removal - 1] ?? formatTimes(removal)} removed`;
}

function formatGenerations({ up, down }: Lineage, form: WordForm): string {
  const nearer = Math.min(up, down);
  const farther = Math.max(up, down);
  if (farther === 0) {
    return "self";
  }
  if (nearer === 0) {
    const noun = NOUNS[up > 0 ? "parent" : "child"][form];
    return farther === 1 ? noun : `${formatGreatPrefix(farther - 2)}grand${noun}`;
  }
  if (farther === 1) {
    return NOUNS.sibling[form];
  }
  if (nearer === 1) {
    return formatGreatPrefix(farther - 2) + NOUNS[up > down ? "parentSibling" : "siblingChild"][form];
  }
  return formatCousin(nearer - 1, farther - nearer, form);
}

function formatLineage(lineage: Lineage, form: WordForm): string {
  const { up, down, nature, isHalf } = lineage;
  const term = formatGenerations(lineage, form);
  const startsWithOrdinal = Math.min(up, down) > 1 || /^\d/.test(term);
  const separator = startsWithOrdinal ? " " : "-";
  switch (nature) {
    case "step":
      return up <= 1 && down <= 1 ? `step${term}` : `step${separator}${term}`;
    case "adoptive":
      return `${up === 0 ? "adopted" : "adoptive"} ${term}`;
    case "foster":
      return `foster ${term}`;
    default:
      return isHalf ? `half${separator}${term}` : term;
  }
}

function getWordForm(family: Family, personId: string): WordForm {
  const sex = family.getPerson(personId)?.sex;
  return sex === "female" || sex === "male" ? sex : "neutral";
}

/** Returns a lower-case term such as "great-aunt". `form` defaults to the sex of the person described. */
export function formatKinship(
  family: Family,
  kinship: Kinship,
  form = getWordForm(family, kinship.path[kinship.path.length - 1]),
): string {
  const { up, down, path, startsWithMarriage, endsWithMarriage } = kinship;
  if (!startsWithMarriage && !endsWithMarriage) {
    return formatLineage(kinship, form);
  }
  if (up === 0 && down === 0) {
    return NOUNS.spouse[form];
  }
  // The generations between the marriage and the common ancestor: 0 for a parent's spouse or a spouse's child.
  const marriageDepth = startsWithMarriage ? up : down;
  if (marriageDepth === 0 && kinship.nature !== "step") {
    return formatLineage({ ...kinship, nature: "step" }, form);
  }
  if (marriageDepth > 0 && (up === 0 || down === 0 || up + down === 2)) {
    return `${formatLineage(kinship, form)}-in-law`;
  }
  const isRemovedCousin = Math.min(up, down) > 1 && up !== down;
  if (marriageDepth === 1 || (endsWithMarriage && isRemovedCousin)) {
    return `${formatLineage(kinship, form)} by marriage`;
  }
  return startsWithMarriage
    ? `${NOUNS.spouse[getWordForm(family, path[1])]}'s ${formatLineage(kinship, form)}`
    : `${formatLineage(kinship, getWordForm(family, path[path.length - 2]))}'s ${NOUNS.spouse[form]}`;
}

/** Describes several relatives at once, closest first: "grandparents", "mother and uncle". */
export function formatKinshipGroup(family: Family, kinships: readonly Kinship[]): string {
  const closestFirst = sortBy(kinships, [(kinship) => kinship.path.length]);
  const pluralTerms = closestFirst.map((kinship) => formatKinship(family, kinship, "plural"));
  const terms = uniq(
    closestFirst.map((kinship, index) => {
      const pluralTerm = pluralTerms[index];
      const isShared = pluralTerms.indexOf(pluralTerm) !== pluralTerms.lastIndexOf(pluralTerm);
      return isShared ? pluralTerm : formatKinship(family, kinship);
    }),
  );
  return formatList(
    terms.length > MAX_LISTED_TERMS ? [...terms.slice(0, MAX_LISTED_TERMS - 1), "other relatives"] : terms,
  );
}

/** Returns what `toId` is to `fromId`, such as "first cousin once removed", or `null` when no term applies. */
export function describeKinship(family: Family, fromId: string, toId: string): string | null {
  const kinship = createKinshipFinder(family, fromId)(toId);
  return kinship && formatKinship(family, kinship);
}
