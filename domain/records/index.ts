export * from "./limits";
export * from "./schemas";
export * from "./text-schema";
export * from "./types";
export * from "./versioning";
