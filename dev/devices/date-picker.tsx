import type { ReactElement } from "react";
import type { DatePickerProps } from "@/services/device/date-picker";

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-input"
      aria-label={props.label}
      value={props.value}
      min={props.minimumDate}
      max={props.maximumDate ?? "9999-12-31"}
      style={{ color: props.accentColor }}
      onChange={({ target }) => target.value && props.onChange(target.value)}
    />
  );
}
