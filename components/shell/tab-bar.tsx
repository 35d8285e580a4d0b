import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Icon, type IconName, PressTarget } from "@/components/ui";
import { usePeopleTabPreload } from "@/hooks/use-people-tab-preload";
import { TAB_BAR_HEIGHT, useTabBarBottom } from "@/hooks/use-tab-bar-inset";
import { mergeClassNames } from "@/utils/class-names";

const TABS: readonly { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Graves", icon: "pin" },
  { routeName: "people", label: "People", icon: "people" },
  { routeName: "trips", label: "Trips", icon: "route" },
  { routeName: "favors", label: "Favors", icon: "candle" },
  { routeName: "settings", label: "Settings", icon: "settings" },
];

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottom = useTabBarBottom();
  usePeopleTabPreload(navigation);
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border border-border bg-card p-1 shadow-lg"
      style={{ bottom, height: TAB_BAR_HEIGHT }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? "accent" : "foreground";
        return (
          <PressTarget
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            className={mergeClassNames(
              "flex-1 items-center justify-center gap-0.5 rounded-full",
              isSelected && "bg-fill",
            )}
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={icon} color={color} />
            {/* Like the system tab bar, labels keep their size; iOS magnifies them on a long press. */}
            <AppText variant="caption" color={color} allowFontScaling={false} className="text-[11px]">
              {label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}
