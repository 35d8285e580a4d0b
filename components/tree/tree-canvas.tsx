import { Canvas, DashPathEffect, Group, Path, type SkPath } from "@shopify/react-native-skia";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type DerivedValue, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import type { Point, TreeLayout } from "@/domain/family/tree-layout";
import { useColorToken } from "@/hooks/use-color-token";
import { type Camera, TRANSITION_DURATION_MS } from "./camera";
import { createCardsPath, createLinePaths } from "./tree-paths";

const LINE_WIDTH = 1.5;
const MIN_SCREEN_LINE_WIDTH = 0.6;
const DASH_INTERVALS = [5, 4];
const FADE_DURATION_MS = TRANSITION_DURATION_MS * 0.6;

interface TreeCanvasProps {
  layout: TreeLayout;
  origin: Point;
  camera: DerivedValue<Camera>;
  isOverview: boolean;
}

interface TreeDrawingProps extends TreeCanvasProps {
  /** Skia's renderer has no access to the app's contexts, so colors are passed in. */
  colors: Record<"line" | "card" | "accent", string>;
}

function Paths({ paths }: { paths: readonly SkPath[] }): ReactElement[] {
  return paths.map((path, index) => <Path key={index} path={path} />);
}

function TreeDrawing({ layout, origin, camera, isOverview, colors }: TreeDrawingProps): ReactElement {
  const linePaths = createLinePaths(layout);
  const opacity = useSharedValue(0);
  const strokeWidth = useDerivedValue(() => Math.max(LINE_WIDTH, MIN_SCREEN_LINE_WIDTH / camera.get().scale));
  const transform = useDerivedValue(() => {
    const { x, y, scale } = camera.get();
    return [{ translateX: x + origin.x * scale }, { translateY: y + origin.y * scale }, { scale }];
  });

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return (
    <Group transform={transform} opacity={opacity} style="stroke" strokeWidth={strokeWidth} color={colors.line}>
      <Paths paths={linePaths.solid} />
      <Group>
        <DashPathEffect intervals={DASH_INTERVALS} />
        <Paths paths={linePaths.dashed} />
      </Group>
      {isOverview && <Path path={createCardsPath(layout.cards)} />}
      <Group color={colors.accent}>
        <Paths paths={linePaths.ancestral} />
      </Group>
    </Group>
  );
}

/** Appears as the cards arrive at their new positions. Until then the canvas is empty, so it is not redrawn per frame. */
function DelayedTreeDrawing(props: TreeDrawingProps): ReactElement | null {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), FADE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isShown ? <TreeDrawing {...props} /> : null;
}

/**
 * Draws the lines. When zoomed far out, it also draws every card's outline, as there are too many for native views. The
 * canvas is the size of the view, not of the tree, which could exceed the GPU's texture limit.
 */
export function TreeCanvas(props: TreeCanvasProps): ReactElement {
  const { cards } = props.layout;
  const colors = { line: useColorToken("muted"), card: useColorToken("card"), accent: useColorToken("accent") };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Canvas style={StyleSheet.absoluteFill}>
        <DelayedTreeDrawing key={`${cards[0].key}/${cards.length}`} colors={colors} {...props} />
      </Canvas>
    </View>
  );
}
