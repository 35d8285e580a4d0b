export * from "./cemetery-choice";
export * from "./cemetery-form";
export * from "./grave-draft";
export * from "./grave-order";
export * from "./grave-search";
export * from "./grave-transactions";
export * from "./pin-refinement";
