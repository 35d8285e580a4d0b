import { clamp } from "es-toolkit";
import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { AppText } from "@/components/ui";
import type { ListSection } from "@/domain/person-list";

const LABEL_HEIGHT = 16;

/** A decade is shown as its first year, and a title such as "Date unknown" as a question mark. */
function getRailLabel(title: string): string {
  return title.includes(" ") ? "?" : title.replace(/0s$/, "0");
}

interface SectionRailProps {
  sections: readonly ListSection[];
  bottomInset: number;
  onJump: (section: ListSection) => void;
}

/** The index at the list's edge. Touching or dragging along it jumps to a section. */
export function SectionRail({ sections, bottomInset, onJump }: SectionRailProps): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(0);
  const [activeSection, setActiveSection] = useState<ListSection | null>(null);
  const railPageYRef = useRef(0);
  const labelStep = Math.ceil((sections.length * LABEL_HEIGHT) / Math.max(availableHeight, LABEL_HEIGHT));
  const labeledSections = sections.filter((_section, index) => index % labelStep === 0);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(((nativeEvent.pageY - railPageYRef.current) / LABEL_HEIGHT) * labelStep);
    const section = sections[clamp(index, 0, sections.length - 1)];
    if (section !== activeSection) {
      setActiveSection(section);
      onJump(section);
    }
  }

  // During a move, Android reports `locationY` relative to whichever view is under the finger, so only the first is used.
  function handleTouchStart(event: GestureResponderEvent): void {
    railPageYRef.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleTouch(event);
  }

  // Screen readers use the section headings instead, which open the same choices as buttons.
  return (
    <View
      aria-hidden
      className="justify-center"
      style={{ marginBottom: bottomInset }}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <View
        testID="section-rail"
        className="min-w-7 px-1 select-none"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouch}
        onResponderRelease={() => setActiveSection(null)}
        onResponderTerminate={() => setActiveSection(null)}
      >
        {/* `locationY` is relative to the touched view, so the labels must not receive touches. */}
        <View className="pointer-events-none items-center">
          {labeledSections.map(({ title, firstIndex }) => (
            <AppText
              key={firstIndex}
              variant="caption"
              color="accent"
              allowFontScaling={false}
              className="text-[11px] font-semibold"
              style={{ height: LABEL_HEIGHT, lineHeight: LABEL_HEIGHT }}
            >
              {getRailLabel(title)}
            </AppText>
          ))}
        </View>
      </View>
      {activeSection && (
        <View className="pointer-events-none absolute right-14 h-16 w-24 items-center justify-center rounded-2xl bg-foreground">
          <AppText variant="title" color="background" allowFontScaling={false}>
            {getRailLabel(activeSection.title)}
          </AppText>
        </View>
      )}
    </View>
  );
}
