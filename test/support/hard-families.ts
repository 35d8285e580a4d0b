import { buildPerson, buildRelation } from "./record-builders";

/**
 * Builds records from `people`, written "Given Family sex year", and from households that name them by given name. A
 * household's parents are married unless `isMarried` is false. Without parents, its children are linked as siblings.
 */
export function buildHouseholds(personTexts, households) {
  const people = personTexts.split(", ").map((text) => {
    const [givenName, familyName, sex, birthDate] = text.split(" ");
    return buildPerson({ givenName, familyName, sex: { f: "female", m: "male" }[sex], birthDate });
  });
  const findPeople = (names) =>
    names?.split(" ").map((name) => people.find((person) => person.givenName === name)) ?? [];
  const relations = households.flatMap(({ isMarried = true, nature, ...names }) => {
    const parents = findPeople(names.parents);
    const children = findPeople(names.children);
    if (parents.length === 0) {
      return children.slice(1).map((child, index) => buildRelation("sibling", children[index], child));
    }
    return [
      ...(isMarried && parents.length === 2 ? [buildRelation("spouse", ...parents)] : []),
      ...parents.flatMap((parent) => children.map((child) => buildRelation("parent", parent, child, { nature }))),
    ];
  });
  return { people, relations };
}

const FIFTEEN_NAMES = "Ada Ben Cora Dan Eva Finn Gail Hugh Iris Jack Kate Leo Mae Ned Olive".split(" ");

/** The families that tree charts tend to get wrong. The first person of each is the one to center on. */
export const HARD_FAMILIES = {
  severalMarriages: buildHouseholds(
    "Henry Ashby m 1880, Clara Ashby f 1882, Edith Ashby f 1888, Rose Ashby f 1895, Mary Ashby f 1903, John Ashby m 1905, Alice Ashby f 1912, Peter Ashby m 1921",
    [
      { parents: "Henry Rose", children: "Peter" },
      { parents: "Henry Clara", children: "John Mary" },
      { parents: "Henry Edith", children: "Alice" },
    ],
  ),
  halfSiblings: buildHouseholds(
    "Nora Lind f 1950, Karl Lind m 1920, Ingrid Lind f 1925, Greta Berg f 1921, Otto Lind m 1943, Erik Lind m 1948, Maja Holm f 1945",
    [
      { parents: "Ingrid Karl", children: "Nora Erik" },
      { parents: "Karl Greta", children: "Otto" },
      { parents: "Ingrid", children: "Maja" },
    ],
  ),
  siblingsWithoutParents: buildHouseholds("Zofia Nowak f 1910, Jan Nowak m 1905, Łucja Nowak f 1908", [
    { children: "Zofia Jan Łucja" },
  ]),
  unmarriedAndSameSex: buildHouseholds(
    "Sam Cole m 1985, Ruth Cole f 1955, Joan Hale f 1957, Mia Torres f 1987, Theo Cole m 2015",
    [
      { parents: "Ruth Joan", children: "Sam" },
      { parents: "Sam Mia", children: "Theo", isMarried: false },
    ],
  ),
  birthAndAdoptive: buildHouseholds(
    "Grace Ward f 1952, Paul Dunn m 1930, Irene Moss f 1933, Walter Ward m 1920, Agnes Ward f 1922, Tom Ward m 1949, Lily Moss f 1958",
    [
      { parents: "Walter Agnes", children: "Grace", nature: "adoptive" },
      { parents: "Walter Agnes", children: "Tom", isMarried: false },
      { parents: "Paul Irene", children: "Grace", isMarried: false },
      { parents: "Irene", children: "Lily" },
    ],
  ),
  stepfather: buildHouseholds(
    "Owen King m 1913, Leslie King m 1884, Dora Ford f 1892, Gerald Ford m 1890, Dick Ford m 1924",
    [
      { parents: "Leslie Dora", children: "Owen" },
      { parents: "Gerald Dora", children: "Dick" },
      { parents: "Gerald", children: "Owen", nature: "step" },
    ],
  ),
  widowAndBrotherInLaw: buildHouseholds(
    "Josef Adler m 1860, Berta Adler f 1864, Emil Adler m 1888, Franz Adler m 1891, Hanna Adler f 1892, Liesl Adler f 1913, Max Adler m 1920",
    [
      { parents: "Josef Berta", children: "Emil Franz" },
      { parents: "Emil Hanna", children: "Liesl" },
      { parents: "Franz Hanna", children: "Max" },
    ],
  ),
  cousinMarriage: buildHouseholds(
    "Will Darby m 1839, Charles Darby m 1809, Emma Wood f 1808, Robert Darby m 1766, Susan Wood f 1765, Joss Wood m 1769, Bess Allen f 1764, Josiah Wood m 1730, Sarah Wood f 1734, Thomas Wood m 1685",
    [
      { parents: "Charles Emma", children: "Will" },
      { parents: "Robert Susan", children: "Charles" },
      { parents: "Joss Bess", children: "Emma" },
      { parents: "Josiah Sarah", children: "Susan Joss" },
      { parents: "Thomas", children: "Josiah" },
    ],
  ),
  fifteenChildren: buildHouseholds(
    [
      "Bridget Quinn f 1870",
      "Patrick Quinn m 1866",
      ...FIFTEEN_NAMES.map((name, index) => `${name} Quinn ? ${1890 + index}`),
    ].join(", "),
    [{ parents: "Patrick Bridget", children: FIFTEEN_NAMES.toReversed().join(" ") }],
  ),
  cycle: buildHouseholds("Abel Stone m 1900, Boris Stone m 1925, Cyril Stone m 1950", [
    { parents: "Abel", children: "Boris" },
    { parents: "Boris", children: "Cyril" },
    { parents: "Cyril", children: "Abel" },
  ]),
  otherScripts: buildHouseholds(
    "Ольга Иванова f 1950, Νίκος Παππάς m 1920, שרה כהן f 1924, 健一 山田 m 1948, ليلى حداد f 1975",
    [
      { parents: "Νίκος שרה", children: "Ольга" },
      { parents: "Ольга 健一", children: "ليلى" },
    ],
  ),
};
