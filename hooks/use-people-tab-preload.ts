import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect } from "react";
import { getPeopleDirectoryStore } from "@/store/people-directory";
import { useDatabase } from "./use-records";

/** Keeps the work out of start-up, and lets input run between two steps. */
const STEP_INTERVAL_MS = 400;

/** Indexes the relations, sorts the people and renders the People tab ahead of its first use. */
export function usePeopleTabPreload(navigation: BottomTabBarProps["navigation"]): void {
  const { records } = useDatabase();
  useEffect(() => {
    if (records.getState().people.size === 0) {
      return undefined;
    }
    const steps = [
      () => records.getState().relations.buildIndex(),
      () => getPeopleDirectoryStore(records).getState().listSorted("familyName"),
      () => navigation.preload("people"),
    ];
    const timeouts = steps.map((step, index) => setTimeout(step, (index + 1) * STEP_INTERVAL_MS));
    return () => timeouts.forEach(clearTimeout);
  }, [navigation, records]);
}
