import type { Draft, Person } from "@/domain/records";

/** A fictional family. Keys are local names that `loadSampleFamily` replaces with ids. */
interface SamplePerson extends Omit<Draft<Person>, "id"> {
  parents?: string[];
  spouse?: string;
}

interface SampleGrave {
  people: string[];
  eastM: number;
  northM: number;
  plotNote: string;
}

function createPerson(
  fullName: string,
  sex: Person["sex"],
  lifespan: string,
  details: Partial<SamplePerson> = {},
): SamplePerson {
  const [givenName, familyName] = fullName.split(" ");
  const [birthDate, deathDate] = lifespan.split(" ");
  return { givenName, familyName, sex, birthDate, deathDate, ...details };
}

export const SAMPLE_SELF = "sofia";

export const SAMPLE_PEOPLE: Record<string, SamplePerson> = {
  esteban: createPerson("Esteban Ortega", "male", "1872 1941", { birthPlace: "Oviedo, Spain" }),
  rosa: createPerson("Rosa Ortega", "female", "1876 1950", { birthName: "Marín", spouse: "esteban" }),
  tomas: createPerson("Tomás Ortega", "male", "1901 1969", { birthQualifier: "about", parents: ["esteban", "rosa"] }),
  ramon: createPerson("Ramón Vidal", "male", "1879 1936"),
  carmen: createPerson("Carmen Ortega", "female", "1905-07-16 1988-01-21", {
    birthName: "Vidal",
    spouse: "tomas",
    parents: ["ramon"],
  }),
  pilar: createPerson("Pilar Ortega", "female", "1934 2019", { parents: ["tomas", "carmen"] }),
  ana: createPerson("Ana Reyes", "female", "1931-03-14 2004-11-02", {
    birthName: "Ortega",
    birthPlace: "Oviedo, Spain",
    deathPlace: "Washington",
    notes: "Taught piano for forty years. White carnations were her favourite.",
    parents: ["tomas", "carmen"],
  }),
  luis: createPerson("Luis Reyes", "male", "1928-09-30 1997-05-11", { spouse: "ana" }),
  elena: createPerson("Elena Reyes", "female", "1958", { parents: ["ana", "luis"] }),
  mateo: createPerson("Mateo Reyes", "male", "1961-02-03 2020-12-19", { parents: ["ana", "luis"] }),
  nora: createPerson("Nora O'Brien", "female", "1963", { spouse: "mateo" }),
  daniel: createPerson("Daniel Reyes", "male", "1990", { parents: ["mateo", "nora"] }),
  lucja: createPerson("Łucja Kowalska", "female", "1929 2011", { birthPlace: "Łódź, Poland" }),
  jan: createPerson("Jan Kowalski", "male", "1925 1999", { spouse: "lucja" }),
  piotr: createPerson("Piotr Kowalski", "male", "1955 2022", { spouse: "elena", parents: ["jan", "lucja"] }),
  sofia: createPerson("Sofía Kowalski", "female", "1986", { parents: ["elena", "piotr"] }),
};

export const SAMPLE_GRAVES: SampleGrave[] = [
  { people: ["ana", "luis"], eastM: -62, northM: 125, plotNote: "Section B, row 4" },
  { people: ["tomas", "carmen"], eastM: 48, northM: 150, plotNote: "Section A, row 2" },
  { people: ["esteban", "rosa"], eastM: 56, northM: 146, plotNote: "Section A, beside the cedar" },
  { people: ["ramon"], eastM: -80, northM: 32, plotNote: "Old section, by the wall" },
  { people: ["mateo"], eastM: 5, northM: 70, plotNote: "Section F, row 9" },
  { people: ["jan", "lucja"], eastM: 84, northM: 52, plotNote: "Section D, row 1" },
  { people: ["piotr"], eastM: 92, northM: 44, plotNote: "Section D, row 3" },
];
