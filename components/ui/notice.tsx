import type { ReactElement } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/class-names";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";
import { PressTarget } from "./press-target";
import { useVoiceOverAnnouncement } from "./screen-reader";

const TONES = {
  neutral: { className: "bg-fill", color: "muted", icon: "info" },
  warning: { className: "bg-accent-soft", color: "accent", icon: "warning" },
  success: { className: "bg-success-soft", color: "success", icon: "checked" },
  danger: { className: "bg-danger-soft", color: "danger", icon: "warning" },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

/** An inline message about the current state of a screen. */
export function Notice({ title, message, tone = "neutral", icon, action }: NoticeProps): ReactElement {
  const style = TONES[tone];
  useVoiceOverAnnouncement(tone === "danger" ? title : undefined);
  return (
    <View
      role="status"
      aria-live="polite"
      className={mergeClassNames("flex-row gap-2.5 rounded-xl p-3", style.className)}
    >
      <Icon name={icon ?? style.icon} size={20} color={style.color} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        {message ? <AppText variant="detail">{message}</AppText> : null}
        {action && (
          <PressTarget className="-mb-2 min-h-11 min-w-11 justify-center self-start" onPress={action.onPress}>
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </PressTarget>
        )}
      </View>
    </View>
  );
}
