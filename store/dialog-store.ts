import { create } from "zustand";

/** "default" and "destructive" are filled buttons; "secondary" is a plain one. */
export interface DialogChoice<Value> {
  label: string;
  value: Value;
  style?: "default" | "secondary" | "destructive";
}

interface DialogOptions<Value> {
  title: string;
  message?: string;
  choices: readonly DialogChoice<Value>[];
  cancelLabel?: string;
}

export interface OpenDialog extends DialogOptions<unknown> {
  close(value: unknown): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the chosen value, or to `null` when the dialog is cancelled or replaced. */
export function showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null> {
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(value: Value | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(value);
    }
    useDialogStore.setState({ dialog: { ...options, close } });
  });
}

interface ConfirmationOptions extends Omit<DialogOptions<boolean>, "choices"> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  const style = isDestructive ? "destructive" : "default";
  return (await showDialog({ ...options, choices: [{ label: confirmLabel, value: true, style }] })) ?? false;
}

/** Shows a message that the user can only dismiss. */
export function showAlert(title: string, message: string): void {
  void showDialog({ title, message, choices: [], cancelLabel: "OK" });
}
