import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Chip, TextField } from "@/components/ui";
import { formatLifeDate, type LifeDateResult, parseLifeDate } from "@/domain/life-date";
import type { PersonFormControl } from "@/hooks/use-person-form";

const LABELS = { birth: "Date of birth", death: "Date of death" };
const VERBS = { birth: "Born", death: "Died" };

function getHint(result: LifeDateResult, verb: string): string {
  switch (result.status) {
    case "valid":
      return `${verb} ${formatLifeDate(result.value)}`;
    case "ambiguous":
      return "Which date do you mean?";
    default:
      return "Such as 1931, 14 Mar 1931 or about 1931";
  }
}

interface LifeDateFieldProps {
  control: PersonFormControl;
  name: keyof typeof LABELS;
}

/** A free-text date that is echoed back in words. */
export function LifeDateField({ control, name }: LifeDateFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: "death" } });
  const [isFocused, setIsFocused] = useState(false);
  const result = parseLifeDate(value);
  // A date is incomplete for most of the time that it is being typed.
  const parseError = result.status === "invalid" && !isFocused ? result.message : undefined;

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={LABELS[name]}
        value={value}
        hint={getHint(result, VERBS[name])}
        error={fieldState.error?.message ?? parseError}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {result.status === "ambiguous" && (
        <View className="flex-row flex-wrap gap-2">
          {result.options.map(formatLifeDate).map((label) => (
            <Chip key={label} label={label} onPress={() => onChange(label)} />
          ))}
        </View>
      )}
    </View>
  );
}
