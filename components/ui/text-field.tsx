import { type ReactElement, type Ref, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { useColorToken } from "@/hooks/use-color-token";
import { mergeClassNames } from "@/utils/class-names";
import { AppText } from "./app-text";
import { useVoiceOverAnnouncement } from "./screen-reader";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useVoiceOverAnnouncement(message);
  return (
    <AppText role="alert" aria-live="polite" variant="detail" color="danger" className="px-1">
      {message}
    </AppText>
  );
}

export function TextField({ label, hint, error, className, onFocus, onBlur, ...props }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      <AppText aria-hidden variant="label" color="muted" className="px-1">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={useColorToken("muted")}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClassNames(
          // The size has no line height, because iOS misaligns a single-line input that has one.
          "min-h-12 rounded-lg border border-border bg-card px-3.5 py-3 text-[1.0625rem] text-foreground web:outline-none",
          props.multiline && "max-h-56 min-h-24",
          isFocused && "border-accent",
          error && "border-danger",
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="footnote" color="muted" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. An invalid field receives focus on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      {...props}
    />
  );
}
