import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IconButton, PASS_THROUGH_STYLE } from "@/components/ui";
import type { RelativeRole } from "@/domain/family";
import type { Point, Rectangle, TreeCard, TreeLayout } from "@/domain/family/tree-layout";
import { getCenter, OVERVIEW_SCALE, toTreePoint } from "./camera";
import { CardLayer } from "./card-layer";
import { listNearestCards } from "./nearest-cards";
import { TreeCanvas } from "./tree-canvas";
import { useTreeCamera } from "./use-tree-camera";

const TOOLBAR_HEIGHT = 54;
const ZOOM_STEP = 1.4;
const WHEEL_ZOOM_RATE = 0.002;

function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row rounded-full border border-border bg-card">{children}</View>;
}

interface TreeViewProps {
  layout: TreeLayout;
  origin: Point;
  /** The part of the view that the screen's other content leaves free. The toolbar goes at its bottom. */
  freeArea: Rectangle;
  /** Icon buttons for the leading end of the toolbar. */
  toolbarButtons: ReactNode;
  onPressCard: (card: TreeCard) => void;
  onLongPressCard: (card: TreeCard) => void;
  onPressSlot: (role: RelativeRole) => void;
}

/** The pannable, zoomable tree. It fills its parent. */
export function TreeView({
  layout,
  origin,
  freeArea,
  toolbarButtons,
  onPressCard,
  onLongPressCard,
  onPressSlot,
}: TreeViewProps): ReactElement {
  const frame = { ...freeArea, height: Math.max(freeArea.height - TOOLBAR_HEIGHT, 1) };
  const bounds = { ...layout.bounds, x: layout.bounds.x + origin.x, y: layout.bounds.y + origin.y };
  const scene = { bounds, focus: origin, frame };
  const treeCamera = useTreeCamera(scene);
  const { camera, targetCamera, isFitted } = treeCamera;
  const [isOverview, setIsOverview] = useState(false);

  useAnimatedReaction(
    () => targetCamera.get().scale < OVERVIEW_SCALE,
    (next, previous) => {
      if (next !== previous) {
        scheduleOnRN(setIsOverview, next);
      }
    },
  );

  function zoomToNearestCard(screenPoint: Point): void {
    const treePoint = toTreePoint(camera.get(), screenPoint);
    const [card] = listNearestCards(layout.cards, { x: treePoint.x - origin.x, y: treePoint.y - origin.y }, 1);
    const { x, y } = getCenter(card);
    treeCamera.showPoint({ x: origin.x + x, y: origin.y + y });
  }

  function ignoreWhilePanning<Value>(onPress: (value: Value) => void): (value: Value) => void {
    return (value) => {
      if (!treeCamera.isPanning.get()) {
        onPress(value);
      }
    };
  }

  const overviewTap = Gesture.Tap().enabled(isOverview).runOnJS(true).onStart(zoomToNearestCard);
  // React Native's types lack `onWheel`, which a view receives only where there is a mouse wheel.
  const wheelProps = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent & { currentTarget: Element }): void {
      const { left, top } = currentTarget.getBoundingClientRect();
      treeCamera.zoomBy(Math.exp(-deltaY * WHEEL_ZOOM_RATE), { x: clientX - left, y: clientY - top });
    },
  };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(treeCamera.gesture, overviewTap)}>
        <View collapsable={false} className="absolute inset-0 overflow-hidden" {...wheelProps}>
          <TreeCanvas layout={layout} origin={origin} camera={camera} isOverview={isOverview} />
          <View collapsable={false} className={isOverview ? "pointer-events-none flex-1" : "flex-1"}>
            <CardLayer
              layout={layout}
              scene={scene}
              treeCamera={treeCamera}
              onPressCard={ignoreWhilePanning(onPressCard)}
              onLongPressCard={ignoreWhilePanning(onLongPressCard)}
              onPressSlot={ignoreWhilePanning(onPressSlot)}
            />
          </View>
        </View>
      </GestureDetector>
      <View
        className="absolute inset-x-4 flex-row justify-between"
        style={[PASS_THROUGH_STYLE, { top: frame.y + frame.height }]}
      >
        <ButtonGroup>{toolbarButtons}</ButtonGroup>
        <ButtonGroup>
          <IconButton icon="remove" label="Zoom out" onPress={() => treeCamera.zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon="add" label="Zoom in" onPress={() => treeCamera.zoomBy(ZOOM_STEP)} />
          <IconButton
            icon={isFitted ? "locate" : "fit"}
            label={isFitted ? "Return to the centre" : "Fit the whole tree"}
            onPress={() => (isFitted ? treeCamera.showPoint(origin) : treeCamera.showWholeTree())}
          />
        </ButtonGroup>
      </View>
    </>
  );
}
