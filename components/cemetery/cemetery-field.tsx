import type { ReactElement } from "react";
import { TextField } from "@/components/ui";
import { type CemeterySuggestion, UNNAMED_CEMETERY } from "@/domain/grave";
import { MAX_NAME_LENGTH } from "@/domain/records";

interface CemeteryFieldProps {
  /** `null` shows and accepts `suggestion`. */
  name: string | null;
  suggestion: CemeterySuggestion | null;
  onChange: (name: string) => void;
}

export function CemeteryField({ name, suggestion, onChange }: CemeteryFieldProps): ReactElement {
  const value = name ?? suggestion?.name ?? "";
  const isNamed = value !== "" && value !== UNNAMED_CEMETERY;
  return (
    <TextField
      label="Cemetery"
      placeholder="The cemetery's name"
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
      value={isNamed ? value : ""}
      hint={isNamed && name === null ? "Suggested because it is near the pin. You can change it." : undefined}
      onChangeText={onChange}
    />
  );
}
