export * from "./cemetery-choice";
export * from "./grave-draft";
export * from "./grave-transactions";
export * from "./pin-refinement";
