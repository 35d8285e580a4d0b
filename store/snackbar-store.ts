import { create } from "zustand";

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const useSnackbarStore = create<{ content: SnackbarContent | null }>(() => ({ content: null }));

/** Shows a short confirmation, optionally with one action such as Undo. */
export function showSnackbar(message: string, action?: SnackbarContent["action"]): void {
  useSnackbarStore.setState({ content: { message, action } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ content: null });
}
