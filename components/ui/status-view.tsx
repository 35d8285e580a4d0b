import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";

interface StatusViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, offline or error state that fills the available space. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 size-18 items-center justify-center rounded-3xl bg-accent-soft">
        <Icon name={icon} size={34} color="accent" />
      </View>
      <AppText role="heading" aria-level={2} variant="subtitle" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="max-w-80 text-center">
        {message}
      </AppText>
      {children ? <View className="mt-4 w-full max-w-80 gap-2.5">{children}</View> : null}
    </View>
  );
}
