import { useStore } from "zustand";
import type { Family } from "@/domain/family";
import { selectFamily } from "@/store/family-selectors";
import { useDatabase } from "./use-records";

/** The result changes identity after each write to people or relations. */
export function useFamily(): Family {
  return useStore(useDatabase().records, selectFamily);
}
