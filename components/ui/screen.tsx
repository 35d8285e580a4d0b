import { type ReactElement, type ReactNode, useState } from "react";
import { View, type ViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { navigateBack } from "@/utils/navigation";
import { Button } from "./button";
import { StackHeader, type StackHeaderProps } from "./screen-header";
import { StatusView } from "./status-view";

/** Leaves room under the focused field for its hint or error. */
const FOCUSED_FIELD_MARGIN = 48;

export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1 bg-background">{children}</View>;
}

/** Holds a screen's primary action above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, "children" | "onLayout">): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View className="gap-2 bg-background px-4 pt-2" style={{ paddingBottom: bottom + 12 }} {...props} />;
}

interface ScrollScreenProps extends StackHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A pushed screen with scrolling content. The focused field and the footer stay above the keyboard. */
export function ScrollScreen({ children, footer, ...headerProps }: ScrollScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-5 px-4 pt-2" style={{ paddingBottom: footer ? 16 : bottom + 24 }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

/** Shown when a route's id matches no record. `recordName` is a noun such as "grave". */
export function MissingRecordScreen({ recordName }: { recordName: string }): ReactElement {
  return (
    <ScrollScreen>
      <StatusView
        icon="search"
        title={`This ${recordName} is no longer here`}
        message="It may have been deleted on this or another device."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </StatusView>
    </ScrollScreen>
  );
}
