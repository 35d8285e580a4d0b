export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}
