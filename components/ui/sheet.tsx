import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./app-text";
import { RowGroup } from "./card";
import { IconButton } from "./icon-button";
import type { IconName } from "./icon-glyphs";
import { ListRow } from "./list-row";
import { Overlay } from "./overlay";
import { PASS_THROUGH_STYLE } from "./pass-through-style";
import { ScreenFooter } from "./screen";
import { moveAccessibilityFocus } from "./screen-reader";

const ENTERING_ANIMATION = FadeInDown.duration(180);

export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/60" onPress={onPress} />;
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** "scroll" sizes the sheet to its content. "fill" gives the full height to a child that scrolls itself. */
  layout?: "scroll" | "fill";
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer, layout = "scroll" }: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[PASS_THROUGH_STYLE, { flex: 1, justifyContent: "flex-end", paddingTop: top + 20 }]}
      >
        <Animated.View entering={ENTERING_ANIMATION} style={layout === "fill" ? { flex: 1 } : { flexShrink: 1 }}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="shrink grow overflow-hidden rounded-t-3xl border-t border-border bg-background"
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-3 py-3 pr-4 pl-5">
              <AppText
                role="heading"
                variant="subtitle"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                className="flex-1"
                onLayout={moveAccessibilityFocus}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {layout === "fill" ? (
              <View className="flex-1 gap-3 px-4">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-2">
                {children}
              </ScrollView>
            )}
            <ScreenFooter>{footer}</ScreenFooter>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps extends Pick<SheetProps, "title" | "onClose"> {
  items: readonly MenuItem[];
}

/** A sheet of actions that closes when one is chosen. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            titleColor={isDestructive ? "danger" : undefined}
            hasChevron={false}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
