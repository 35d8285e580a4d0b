export * from "./deadline";
export * from "./proximity";
export * from "./state-machine";
