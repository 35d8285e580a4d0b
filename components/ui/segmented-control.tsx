import type { ReactElement } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/class-names";
import { AppText } from "./app-text";
import { PressTarget } from "./press-target";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-fill p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className={mergeClassNames(
              "min-h-11 min-w-11 grow items-center justify-center rounded-[14px] px-2",
              isSelected && "bg-foreground",
            )}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="label" color={isSelected ? "background" : "foreground"}>
              {option.label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}
