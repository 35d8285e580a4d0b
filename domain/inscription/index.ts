export { hasOtherText, subtractPeople } from "./identity";
export * from "./merge-inscriptions";
export { splitName } from "./name-words";
export * from "./read-inscription";
export { orderLinesForReading } from "./reading-order";
export * from "./recorded-people";
