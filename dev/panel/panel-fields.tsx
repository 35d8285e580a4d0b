import { type ReactElement, useState } from "react";

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Partial<Record<Value, string>> }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string | undefined>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function RangeField({
  label,
  onChange,
  ...inputProps
}: FieldProps<number> & { min: number; max: number; step?: number }): ReactElement {
  return (
    <label>
      {label}
      <input type="range" {...inputProps} onChange={({ target }) => onChange(target.valueAsNumber)} />
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function ActionButton({ label, onPress }: { label: string; onPress: () => Promise<void> }): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState("");

  function runAction(): void {
    setIsPending(true);
    setErrorMessage("");
    void onPress()
      .catch((error: Error) => setErrorMessage(error.message))
      .finally(() => setIsPending(false));
  }

  return (
    <>
      <button type="button" disabled={isPending} onClick={runAction}>
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
