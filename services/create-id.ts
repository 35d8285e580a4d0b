import { randomUUID } from "expo-crypto";

/** Hermes has no global `crypto`. */
export function createId(): string {
  return randomUUID();
}
