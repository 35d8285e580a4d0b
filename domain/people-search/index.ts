export * from "./people-index";
export * from "./split-words";
