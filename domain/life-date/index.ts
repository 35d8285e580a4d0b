export * from "./calendar";
export * from "./format";
export * from "./life-date";
export * from "./parse";
