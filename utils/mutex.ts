import type { Mutex } from "es-toolkit";

export async function runExclusively<T>(mutex: Mutex, operation: () => Promise<T>): Promise<T> {
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}
