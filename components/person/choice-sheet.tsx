import type { ReactElement } from "react";
import { ListRow, RowGroup, Sheet } from "@/components/ui";

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly { label: string; value: Value }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of options that closes when one is chosen. */
export function ChoiceSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
