import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useColorToken } from "@/hooks/use-color-token";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-xl bg-card pl-3">
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={useColorToken("muted")}
        className="min-h-11 min-w-0 flex-1 py-2 text-[1.0625rem] text-foreground web:outline-none"
        {...props}
      />
      {props.value !== "" && (
        <IconButton icon="close" label="Clear search" variant="plain" onPress={() => props.onChangeText("")} />
      )}
    </View>
  );
}
