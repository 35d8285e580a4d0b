import { useQuery } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { router } from "expo-router";
import { useEffect } from "react";
import {
  findInterruptedGraveForm,
  type GraveFormTarget,
  readUnsavedGrave,
  type UnsavedGrave,
} from "@/services/unsaved-graves";
import { showSnackbar } from "@/store/snackbar-store";
import { useDatabase } from "./use-records";

/** Returns `undefined` while reading, and `null` when the form has nothing to restore. */
export function useUnsavedGrave(target: GraveFormTarget): UnsavedGrave | null | undefined {
  const { documents } = useDatabase();
  const { data, isError } = useQuery({
    queryKey: ["unsaved-grave", target],
    queryFn: () => readUnsavedGrave(documents, target),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return isError ? null : data;
}

function openGraveForm({ graveId, personId }: GraveFormTarget): void {
  router.navigate(graveId ? `/grave/${graveId}/edit` : { pathname: "/grave/new", params: { personId } });
}

/** On start-up, offers to continue a grave form that a kill interrupted. */
export function useInterruptedGraveReminder(): void {
  const { documents } = useDatabase();
  useEffect(() => {
    findInterruptedGraveForm(documents).then((target) => {
      if (target) {
        showSnackbar("A grave you were recording is not saved yet.", {
          label: "Continue",
          onPress: () => openGraveForm(target),
        });
      }
    }, noop);
  }, [documents]);
}
