export * from "./format";
export * from "./geometry";
export * from "./parse-coordinates";
