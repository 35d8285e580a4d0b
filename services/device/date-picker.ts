import type { ComponentType } from "react";

/** Every date is a local calendar date in the form YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accentColor: string;
  onChange: (date: string) => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
