import { useEffectEvent, useLayoutEffect, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/domain/family/tree-layout";
import {
  type Camera,
  getCenter,
  getFitCamera,
  getFocusCamera,
  getPanRanges,
  OVERVIEW_SCALE,
  panCamera,
  type Scene,
  TRANSITION_DURATION_MS,
  zoomCamera,
} from "./camera";

const MIN_PAN_DISTANCE = 8;
const RELEASE_DURATION_MS = 100;

export interface TreeCamera {
  camera: DerivedValue<Camera>;
  /** Where a running transition ends, or else the same as `camera`. */
  targetCamera: DerivedValue<Camera>;
  gesture: ComposedGesture;
  /** A card moves with the pointer, so releasing a pan can arrive as a press on that card. */
  isPanning: DerivedValue<boolean>;
  /** True from `showWholeTree` until the next zoom or change of focus. */
  isFitted: boolean;
  showPoint(treePoint: Point): void;
  showWholeTree(): void;
  /** `screenPoint` defaults to the center of the frame. */
  zoomBy(factor: number, screenPoint?: Point): void;
}

/** Keeps the camera in shared values, so gestures run on the UI thread without a React render. */
export function useTreeCamera(scene: Scene): TreeCamera {
  const initialCamera = getFocusCamera(scene);
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const destination = useSharedValue<Camera | null>(null);
  const isScaleUserDefined = useSharedValue(false);
  const isPanning = useSharedValue(false);
  const [fittedFocus, setFittedFocus] = useState<Point | null>(null);
  const { focus, bounds, frame } = scene;
  const isFitted = fittedFocus === focus;

  function getCamera(): Camera {
    "worklet";
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setCamera(next: Camera): void {
    "worklet";
    destination.set(null);
    x.set(next.x);
    y.set(next.y);
    scale.set(next.scale);
  }

  function animateCamera(next: Camera): void {
    const timing = { duration: TRANSITION_DURATION_MS };
    destination.set(next);
    x.set(withTiming(next.x, timing));
    y.set(withTiming(next.y, timing));
    scale.set(withTiming(next.scale, timing));
  }

  const camera = useDerivedValue(() => ({ x: x.get(), y: y.get(), scale: scale.get() }));
  const targetCamera = useDerivedValue(() => destination.get() ?? camera.get());

  const followScene = useEffectEvent(() => {
    const currentScale = targetCamera.get().scale;
    const keepsScale = isScaleUserDefined.get() && currentScale >= OVERVIEW_SCALE;
    animateCamera(isFitted ? getFitCamera(scene) : getFocusCamera(scene, keepsScale ? currentScale : undefined));
  });
  useLayoutEffect(() => followScene(), [focus, bounds.width, bounds.height, frame.width, frame.height]);

  const pan = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => {
      "worklet";
      // A touch stops a fling, but not a transition.
      if (!destination.get()) {
        cancelAnimation(x);
        cancelAnimation(y);
      }
    })
    .onChange((event) => {
      "worklet";
      isPanning.set(true);
      setCamera(panCamera(scene, getCamera(), { x: event.changeX, y: event.changeY }));
    })
    .onEnd((event) => {
      "worklet";
      const ranges = getPanRanges(scene, scale.get());
      x.set(withDecay({ velocity: event.velocityX, clamp: ranges.x }));
      y.set(withDecay({ velocity: event.velocityY, clamp: ranges.y }));
      setTimeout(() => isPanning.set(false), RELEASE_DURATION_MS);
    });
  const pinch = Gesture.Pinch()
    .onChange((event) => {
      "worklet";
      setCamera(zoomCamera(scene, getCamera(), event.scaleChange, { x: event.focalX, y: event.focalY }));
    })
    .onEnd(() => {
      "worklet";
      isScaleUserDefined.set(true);
      scheduleOnRN(setFittedFocus, null);
    });

  return {
    camera,
    targetCamera,
    gesture: Gesture.Simultaneous(pan, pinch),
    isFitted,
    isPanning,
    showPoint(treePoint) {
      isScaleUserDefined.set(false);
      setFittedFocus(null);
      animateCamera(getFocusCamera({ ...scene, focus: treePoint }));
    },
    showWholeTree() {
      isScaleUserDefined.set(false);
      setFittedFocus(focus);
      animateCamera(getFitCamera(scene));
    },
    zoomBy(factor, screenPoint) {
      isScaleUserDefined.set(true);
      setFittedFocus(null);
      animateCamera(zoomCamera(scene, destination.get() ?? getCamera(), factor, screenPoint ?? getCenter(frame)));
    },
  };
}
