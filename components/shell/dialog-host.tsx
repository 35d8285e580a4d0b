import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { AppText, Backdrop, Button, Card, moveAccessibilityFocus, Overlay, PASS_THROUGH_STYLE } from "@/components/ui";
import { useDialogStore } from "@/store/dialog-store";

const BUTTON_VARIANTS = { default: "primary", secondary: "tinted", destructive: "destructive" } as const;

/** Renders the dialog opened by `showDialog`. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const { title, message, choices, cancelLabel = "Cancel", close } = dialog;
  const cancelDialog = (): void => close(null);
  return (
    <Overlay onRequestClose={cancelDialog}>
      <Backdrop onPress={cancelDialog} />
      <View className="flex-1 items-center justify-center px-6 py-16" style={PASS_THROUGH_STYLE}>
        <Card
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-96 shrink rounded-3xl"
          onAccessibilityEscape={cancelDialog}
        >
          <ScrollView contentContainerClassName="gap-2 p-5">
            <AppText role="heading" variant="subtitle" onLayout={moveAccessibilityFocus}>
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
            <View className="mt-3 gap-2">
              {choices.map(({ label, value, style = "default" }, index) => (
                <Button key={index} label={label} variant={BUTTON_VARIANTS[style]} onPress={() => close(value)} />
              ))}
              <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
            </View>
          </ScrollView>
        </Card>
      </View>
    </Overlay>
  );
}
