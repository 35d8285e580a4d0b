export { hasOtherText, subtractPeople } from "./identity";
export * from "./merge-inscriptions";
export * from "./read-inscription";
export * from "./recorded-people";
export { splitName } from "./name-words";
