import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { DEFAULT_CARD_SIZE, type Size } from "@/domain/family/tree-layout";
import { handleVisibleLayout } from "./visible-layout";

/** Beyond this, one card would fill the screen. Zooming enlarges the text further. */
const MAX_TEXT_SCALE = 1.8;
const FOOTNOTE_LINE_HEIGHT = 18;

export function CardText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="footnote" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}

/** Reports the card size for the system's text size. It measures text, because Android scales it non-linearly. */
export function CardSizeProbe({ onMeasure }: { onMeasure: (cardSize: Size) => void }): ReactElement {
  function reportSize(lineHeight: number): void {
    const scale = Math.max(lineHeight / FOOTNOTE_LINE_HEIGHT, 1);
    onMeasure({
      width: Math.round(DEFAULT_CARD_SIZE.width * scale),
      height: Math.round(DEFAULT_CARD_SIZE.height * scale),
    });
  }

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute opacity-0"
      onLayout={handleVisibleLayout(({ height }) => reportSize(height))}
    >
      <CardText>A</CardText>
    </View>
  );
}
