import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { AppText, SegmentedControl, TextField } from "@/components/ui";
import type { PersonFormControl } from "@/hooks/use-person-form";

const NAME_LABELS = { givenName: "Given name", familyName: "Family name", birthName: "Family name at birth" };

const SEX_OPTIONS = [
  { label: "Female", value: "female" },
  { label: "Male", value: "male" },
  { label: "Unknown", value: "unknown" },
] as const;

interface NameFieldProps {
  control: PersonFormControl;
  name: keyof typeof NAME_LABELS;
}

export function NameField({ control, name }: NameFieldProps): ReactElement {
  // The "no name" error is on the given name, and typing any name must clear it.
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: "givenName" } });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      label={NAME_LABELS[name]}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function SexField({ control }: { control: PersonFormControl }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: "sex" });
  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="label" color="muted" className="px-1">
        Sex
      </AppText>
      <SegmentedControl label="Sex" options={SEX_OPTIONS} value={value} onChange={onChange} />
    </View>
  );
}
