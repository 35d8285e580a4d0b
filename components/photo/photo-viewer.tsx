import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IconButton, Overlay, Screen, ScreenFooter, StackHeader } from "@/components/ui";

const MAX_SCALE = 6;
const ZOOM_STEP = 2;
const SWIPE_DISTANCE = 60;

export interface PhotoSequenceProps {
  count: number;
  /** Returns an image that fills its parent. */
  renderPhoto: (index: number, contentFit: "cover" | "contain") => ReactElement;
}

interface PhotoPageProps {
  photo: ReactElement;
  onPrevious?: () => void;
  onNext?: () => void;
}

function PhotoPage({ photo, onPrevious, onNext }: PhotoPageProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In unscaled points, so the point at the center stays there while the scale changes.
  const offset = useSharedValue({ x: 0, y: 0 });

  function getClampedOffset(): { x: number; y: number } {
    "worklet";
    const hiddenFraction = (1 - 1 / scale.get()) / 2;
    return {
      x: clamp(offset.get().x, -width * hiddenFraction, width * hiddenFraction),
      y: clamp(offset.get().y, -height * hiddenFraction, height * hiddenFraction),
    };
  }

  function multiplyScale(factor: number): void {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(16)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM_STEP))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y } = getClampedOffset();
        offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
      })
      .onEnd(({ translationX }) => {
        const onSwipe = translationX > 0 ? onPrevious : onNext;
        if (onSwipe && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe);
        }
      }),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = getClampedOffset();
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Animated.View style={[{ flex: 1 }, transformStyle]}>{photo}</Animated.View>
        </View>
      </GestureDetector>
      <ScreenFooter>
        <View className="flex-row justify-center gap-4">
          <IconButton icon="chevronLeft" label="Previous photo" disabled={!onPrevious} onPress={onPrevious} />
          <IconButton icon="remove" label="Zoom out" onPress={() => multiplyScale(1 / ZOOM_STEP)} />
          <IconButton icon="add" label="Zoom in" onPress={() => multiplyScale(ZOOM_STEP)} />
          <IconButton icon="chevronRight" label="Next photo" disabled={!onNext} onPress={onNext} />
        </View>
      </ScreenFooter>
    </>
  );
}

interface PhotoViewerProps extends PhotoSequenceProps {
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ count, renderPhoto, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // Sync can remove photos while the viewer is open.
  const index = Math.min(requestedIndex, count - 1);
  return (
    <Overlay onRequestClose={onClose}>
      <Screen>
        <StackHeader title={`Photo ${index + 1} of ${count}`} onBack={onClose} />
        <PhotoPage
          key={index}
          photo={renderPhoto(index, "contain")}
          onPrevious={index > 0 ? () => setRequestedIndex(index - 1) : undefined}
          onNext={index < count - 1 ? () => setRequestedIndex(index + 1) : undefined}
        />
      </Screen>
    </Overlay>
  );
}
