export * from "./dates";
export * from "./planning";
export * from "./stops";
export * from "./visits";
