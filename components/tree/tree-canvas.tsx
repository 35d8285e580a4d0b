import { Canvas, DashPathEffect, Group, Path } from "@shopify/react-native-skia";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { type DerivedValue, useDerivedValue, useSharedValue, withDelay, withTiming } from "react-native-reanimated";
import type { Point, TreeLayout } from "@/domain/family/tree-layout";
import { useColorToken } from "@/hooks/use-color-token";
import { type Camera, OVERVIEW_SCALE, TRANSITION_DURATION_MS } from "./camera";
import { createTreePaths } from "./tree-paths";

const LINE_WIDTH = 1.5;
const MIN_SCREEN_LINE_WIDTH = 0.6;
const DASH_INTERVALS = [5, 4];

interface TreeCanvasProps {
  layout: TreeLayout;
  origin: Point;
  camera: DerivedValue<Camera>;
}

interface TreeDrawingProps extends TreeCanvasProps {
  /** Skia's renderer has no access to the app's contexts, so colors are passed in. */
  colors: Record<"line" | "card" | "accent", string>;
}

function TreeDrawing({ layout, origin, camera, colors }: TreeDrawingProps): ReactElement {
  const paths = createTreePaths(layout);
  const opacity = useSharedValue(0);
  const strokeWidth = useDerivedValue(() => Math.max(LINE_WIDTH, MIN_SCREEN_LINE_WIDTH / camera.get().scale));
  const cardOpacity = useDerivedValue((): number => (camera.get().scale < OVERVIEW_SCALE ? 1 : 0));
  const transform = useDerivedValue(() => {
    const { x, y, scale } = camera.get();
    return [{ translateX: x + origin.x * scale }, { translateY: y + origin.y * scale }, { scale }];
  });

  // The drawing appears as the cards arrive at their new positions.
  useEffect(() => {
    const duration = TRANSITION_DURATION_MS * 0.6;
    opacity.set(withDelay(duration, withTiming(1, { duration })));
  }, [opacity]);

  return (
    <Group transform={transform} opacity={opacity}>
      <Group style="stroke" strokeWidth={strokeWidth} color={colors.line}>
        <Path path={paths.solidLines} />
        <Path path={paths.dashedLines}>
          <DashPathEffect intervals={DASH_INTERVALS} />
        </Path>
        <Path path={paths.ancestorLines} color={colors.accent} />
      </Group>
      <Group opacity={cardOpacity}>
        <Path path={paths.cards} color={colors.card} />
        <Path path={paths.cards} color={colors.line} style="stroke" strokeWidth={strokeWidth} />
      </Group>
    </Group>
  );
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
        <TreeDrawing key={`${cards[0].key}/${cards.length}`} colors={colors} {...props} />
      </Canvas>
    </View>
  );
}
