export * from "./age";
export * from "./anniversaries";
export * from "./calendar";
export * from "./compare";
export * from "./format";
export * from "./life-date";
export * from "./parse";
