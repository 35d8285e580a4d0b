import { useEffect, useRef, useState } from "react";
import type { TaskOptions, TaskProgress } from "@/services/import/task-options";

interface ImportTask {
  /** `null` while no task runs. */
  progress: TaskProgress | null;
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result>;
  cancelTask(): void;
}

/** Runs one long step of an import with its progress. Unmounting cancels it. */
export function useImportTask(): ImportTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    runTask(task) {
      controllerRef.current = new AbortController();
      return task({ signal: controllerRef.current.signal, onProgress: setProgress }).finally(() => setProgress(null));
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
