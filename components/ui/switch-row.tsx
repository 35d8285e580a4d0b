import type { ReactElement } from "react";
import { Switch, View } from "react-native";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useColorToken } from "@/hooks/use-color-token";
import { ListRow } from "./list-row";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const trackColor = { true: useColorToken("accent"), false: useColorToken("muted") };
  // react-native-web colors the thumb of a checked switch through `activeThumbColor`.
  const thumbColors = { thumbColor: "white", activeThumbColor: "white" };
  const { runAction: toggleValue } = useAsyncAction(() => onChange(!value));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        <View className="px-2">
          <Switch
            // Unlike View, React Native's Switch does not convert `aria-label`.
            accessibilityLabel={title}
            value={value}
            trackColor={trackColor}
            {...thumbColors}
            hitSlop={12}
            onValueChange={toggleValue}
          />
        </View>
      }
    />
  );
}
