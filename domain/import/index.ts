export * from "./group-people";
export * from "./import-group";
export * from "./recorded-matches";
