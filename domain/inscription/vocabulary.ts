import { foldText } from "../text";

/**
 * Folded words that are not names, by their role in an inscription. Words that are also common names (Love, Lord, Hope,
 * Will) are omitted: the word before them identifies an epitaph.
 */
const WORDS_BY_ROLE = {
  birth: `born birth sunrise fodd fodt geboren ur urodzony urodzona urodzil urodzila nacio nacido nacida nato nata ne
    *`,
  death: `died death sunset dod departed passed asleep killed drowned called entered deceased obiit gest gestorben
    overleden zm zmarl zmarla umarl umarla fallecio murio morto morta decede decedee † ✝ +`,
  /** The next date is neither a birth nor a death. */
  otherEvent: "married wed erected restored dedicated buried interred ordained",
  birthName: "nee geb geborene",
  /** Relatives who normally have the family name of the person before them. */
  closeRelative: "wife husband widow relict consort son ehefrau zona maz syn esposa esposo hijo epouse epoux moglie",
  child: "daughter dau child children sons daughters infant baby tochter sohn corka hija fille fils",
  /** Words that directly precede a name: other relatives and titles. */
  namePrefix: `mother father parents sister brother grandmother grandfather grandson granddaughter aunt uncle niece
    nephew mom mum dad mama papa daddy grandma grandpa mutter vater matka ojciec madre padre mr mrs miss dr rev revd
    reverend sir lies lieth rests ruht ruhen rust spoczywa spoczywaja sp repose yace descansa`,
  memory: "memory memories memoriam remembrance remains body soul memoria memoire recuerdo andenken pamieci",
  family: "family familie famille familia famiglia rodzina",
  of: "of by de von di",
  /** Words that refer to a person named earlier. */
  backReference: "his her their above",
  and: "and & und et",
  also: "also",
  /** Capitalized words after these are a place or an epitaph. */
  grammar: `the in at to on from for with into unto until near is are was were be not but no our my thy your we you
    he she they it its this that which whom whose us all shall have has hier ici aqui qui tu en im w z`,
  formula: `who suddenly peacefully loving loved beloved dear dearly dearest devoted sacred affectionate treasured
    cherished fond ever forever always never gone forgotten remembered missed reunited together rest resting rip qepd
    dep here fell away late formerly aged age years yrs months days only eldest youngest perfect blessed god gods esq
    jr sr ii iii dnia roku captain capt col colonel lt lieut lieutenant sgt cpl pvt pfc army navy world war`,
};

export type WordRole = keyof typeof WORDS_BY_ROLE;

const ROLES_BY_WORD = new Map(
  Object.entries(WORDS_BY_ROLE).flatMap(([role, words]) =>
    words.split(/\s+/).map((word) => [word, role as WordRole] as const),
  ),
);

/** Vocabulary words that are a family name when they end a name: "Julia Child". */
const AMBIGUOUS_WORDS = new Set(["child", "dear", "fell", "rust"]);

const FAMILY_NAME_PARTICLES = new Set("van von der den de del della la le di da dos du ten ter st".split(" "));

/** Frequent second given names that are rare as family names: "Mary Ann" has no family name. */
const MIDDLE_NAMES = new Set("ann anne anna jane mary maria marie elizabeth ellen louise margaret mae".split(" "));

function normalizeWord(word: string): string {
  return foldText(word).replaceAll(".", "");
}

export function getWordRole(word: string): WordRole | undefined {
  return ROLES_BY_WORD.get(normalizeWord(word));
}

export function isAmbiguousWord(word: string): boolean {
  return AMBIGUOUS_WORDS.has(normalizeWord(word));
}

export function isFamilyNameParticle(word: string): boolean {
  return FAMILY_NAME_PARTICLES.has(normalizeWord(word));
}

export function isMiddleName(word: string): boolean {
  return MIDDLE_NAMES.has(normalizeWord(word));
}
