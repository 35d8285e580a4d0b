import { attemptAsync } from "es-toolkit";
import { router, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { PersonMatch } from "@/domain/gedcom";
import { formatCount } from "@/domain/text";
import { UserFacingError } from "@/domain/user-facing-error";
import { type GedcomPreview, previewGedcom, saveGedcom, type GedcomTaskOptions } from "@/services/gedcom/import-file";
import { showSnackbar } from "@/store/snackbar-store";
import { useDevices } from "./use-app-services";
import { useErrorDialog } from "./use-async-action";
import { useDatabase } from "./use-records";

export interface ImportProgress {
  phase: "reading" | "saving";
  fraction: number;
}

export interface GedcomImport {
  /** `null` until a file is read. */
  preview: GedcomPreview | null;
  progress: ImportProgress | null;
  /** Why the chosen file was refused. */
  refusalMessage: string | null;
  /** The matches that are merged on confirmation. The people of the others are added separately. */
  acceptedMatches: ReadonlySet<PersonMatch>;
  newPersonCount: number;
  setAcceptedMatches(matches: ReadonlySet<PersonMatch>): void;
  chooseFile(): Promise<void>;
  confirmImport(): Promise<void>;
  cancelTask(): void;
}

export function useGedcomImport(): GedcomImport {
  const database = useDatabase();
  const { sharing } = useDevices();
  const showError = useErrorDialog();
  const [preview, setPreview] = useState<GedcomPreview | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [acceptedMatches, setAcceptedMatches] = useState<ReadonlySet<PersonMatch>>(new Set());
  const controllerRef = useRef<AbortController | null>(null);
  const navigation = useNavigation();
  const newPersonCount = preview ? preview.contents.people.length - preview.knownIds.size - acceptedMatches.size : 0;

  // Leaving the screen cancels the running task.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(
    phase: ImportProgress["phase"],
    task: (options: GedcomTaskOptions) => Promise<void>,
  ): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress({ phase, fraction: 0 });
    const [error] = await attemptAsync(() =>
      task({
        signal,
        onProgress: (fraction) => setProgress((current) => (signal.aborted ? current : { phase, fraction })),
      }),
    );
    if (signal.aborted) {
      return;
    }
    setProgress(null);
    if (phase === "reading" && error instanceof UserFacingError) {
      setRefusalMessage(error.message);
    } else if (error) {
      showError(error);
    }
  }

  /** Does not wait for the task, which may be blocked on a file that is still downloading. */
  function cancelTask(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function chooseFile(): Promise<void> {
    const file = await sharing.pickFile();
    if (!file) {
      return;
    }
    setPreview(null);
    setRefusalMessage(null);
    await runTask("reading", async (options) => {
      const filePreview = await previewGedcom(file, database, options);
      setAcceptedMatches(new Set(filePreview.matches.filter((match) => match.isConfident)));
      setPreview(filePreview);
    });
  }

  async function confirmImport(): Promise<void> {
    if (!preview) {
      return;
    }
    await runTask("saving", async (options) => {
      const focusPersonId = await saveGedcom({ ...preview, matches: Array.from(acceptedMatches) }, database, options);
      showSnackbar(
        newPersonCount > 0 ? `Added ${formatCount(newPersonCount, "person", "people")}` : "Your tree is up to date",
      );
      // A write that has started completes even when the user has left the screen.
      if (navigation.isFocused()) {
        router.replace(`/tree/${focusPersonId}`);
      }
    });
  }

  return {
    preview,
    progress,
    refusalMessage,
    acceptedMatches,
    newPersonCount,
    setAcceptedMatches,
    chooseFile,
    confirmImport,
    cancelTask,
  };
}
