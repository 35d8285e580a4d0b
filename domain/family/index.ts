export * from "./ancestry";
export * from "./graph";
export * from "./kinship";
export * from "./kinship-wording";
export * from "./link-rules";
export * from "./new-relative";
