import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormTextField, SegmentedControl } from "@/components/ui";
import type { PersonFormControl } from "@/hooks/use-person-form";

const NAME_LABELS = { givenName: "Given name", familyName: "Family name", birthName: "Family name at birth" };

const SEX_OPTIONS = [
  { label: "Female", value: "female" },
  { label: "Male", value: "male" },
  { label: "Not recorded", value: "unknown" },
] as const;

interface NameFieldProps {
  control: PersonFormControl;
  name: keyof typeof NAME_LABELS;
}

export function NameField({ control, name }: NameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name={name}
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
  return <SegmentedControl label="Sex" options={SEX_OPTIONS} value={value} onChange={onChange} />;
}
