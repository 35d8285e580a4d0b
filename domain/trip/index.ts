export * from "./dates";
export * from "./list-order";
export * from "./planning";
export * from "./stops";
export * from "./summary";
export * from "./visits";
