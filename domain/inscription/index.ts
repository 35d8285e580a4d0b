export { hasOtherText, subtractPeople } from "./identity";
export { mergeInscriptions } from "./merge-inscriptions";
export { splitName } from "./name-words";
export { type InscribedPerson, type Inscription, readInscription } from "./read-inscription";
export { orderLinesForReading } from "./reading-order";
export { findRecordedPerson } from "./recorded-people";
