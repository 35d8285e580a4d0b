import { range } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { AppText, PressTarget } from "@/components/ui";
import { mergeClassNames } from "@/utils/class-names";
import { type PhotoSequenceProps, PhotoViewer } from "./photo-viewer";

/** Pages through one or more photos. Pressing one opens the zoomable viewer. `className` sets the height. */
export function PhotoGallery({
  count,
  renderPhoto,
  className,
}: PhotoSequenceProps & { className: string }): ReactElement {
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View
      className={mergeClassNames("overflow-hidden bg-fill", className)}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
      >
        {range(count).map((index) => (
          <PressTarget
            key={index}
            aria-label={`Open photo ${index + 1} of ${count}`}
            className="h-full"
            style={{ width: pageWidth }}
            onPress={() => setViewerIndex(index)}
          >
            {/* Only adjacent pages are decoded, which bounds memory. */}
            {Math.abs(index - pageIndex) <= 1 && renderPhoto(index, "cover")}
          </PressTarget>
        ))}
      </ScrollView>
      {count > 1 && (
        <View aria-hidden className="pointer-events-none absolute right-3 bottom-3 rounded-full bg-card px-2.5 py-1">
          <AppText variant="footnote">
            {Math.min(pageIndex + 1, count)} of {count}
          </AppText>
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          count={count}
          renderPhoto={renderPhoto}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
