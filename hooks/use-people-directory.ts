import { useStore } from "zustand";
import { getPeopleDirectoryStore, type PeopleDirectory } from "@/store/people-directory";
import { useDatabase } from "./use-records";

export function usePeopleDirectory(): PeopleDirectory {
  return useStore(getPeopleDirectoryStore(useDatabase().records));
}
