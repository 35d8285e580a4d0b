import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText, type TextColor } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";
import { PressTarget } from "./press-target";

const ROW_CLASSES = "min-h-14 flex-1 flex-row items-center gap-3 px-3.5 py-2.5";

export interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  titleColor?: TextColor;
  icon?: IconName;
  leading?: ReactNode;
  /** Non-interactive content before the chevron. */
  trailing?: ReactNode;
  /** A separate control after the row's own press target. It replaces the chevron. */
  accessory?: ReactNode;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  hasChevron?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  isChecked,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const isCheckbox = isChecked !== undefined;
  const hasChevron = props.hasChevron ?? (onPress !== undefined && !isCheckbox && !props.accessory);
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor ?? "accent"} /> : props.leading}
      <View className="flex-1">
        <AppText variant="headline" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {props.trailing}
      {isCheckbox && (
        <Icon name={isChecked ? "checked" : "unchecked"} size={24} color={isChecked ? "accent" : "muted"} />
      )}
      {hasChevron && <Icon name="chevronRight" size={18} color="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <PressTarget
          role={isCheckbox ? "checkbox" : "button"}
          aria-checked={isChecked}
          className={ROW_CLASSES}
          onPress={onPress}
        >
          {content}
        </PressTarget>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {props.accessory ? <View className="flex-row items-center pr-1.5">{props.accessory}</View> : null}
    </View>
  );
}
