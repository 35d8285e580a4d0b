import { useIsFocused } from "expo-router";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

type OverlaysById = ReadonlyMap<string, { content: ReactNode; isVisible: boolean }>;

const OverlayStoreContext = createContext<StoreApi<OverlaysById> | null>(null);

/** Hides an overlay together with the overlay that renders it. */
const OverlayVisibilityContext = createContext(true);

/**
 * Renders each `Overlay` above `children` and hides the lower layers from screen readers. Overlays are plain views
 * because iOS cannot present a native modal while another one is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<OverlaysById>(() => new Map()));
  const overlays = Array.from(useStore(store));
  const topOverlayId = overlays.findLast(([, { isVisible }]) => isVisible)?.[0];
  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={topOverlayId !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map(([id, { content, isVisible }]) => (
        <View
          key={id}
          aria-hidden={id !== topOverlayId}
          collapsable={false}
          className={isVisible ? "absolute inset-0" : "hidden"}
        >
          <OverlayVisibilityContext value={isVisible}>{content}</OverlayVisibilityContext>
        </View>
      ))}
    </OverlayStoreContext>
  );
}

interface OverlayProps {
  children: ReactNode;
  /** Called for Android's back button. */
  onRequestClose: () => void;
}

/**
 * Moves `children` to the nearest `OverlayHost`. They receive the host's contexts, not the caller's. While a link or a
 * notification covers the caller's screen with another, they are hidden and keep their state.
 */
export function Overlay({ children, onRequestClose }: OverlayProps): null {
  const store = use(OverlayStoreContext);
  const id = useId();
  const isScreenFocused = useIsFocused();
  const isVisible = use(OverlayVisibilityContext) && isScreenFocused;

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store?.setState((overlays) => new Map(Array.from(overlays).filter(([key]) => key !== id)), true);
  }, [id, store]);

  useLayoutEffect(() => {
    store?.setState((overlays) => new Map(overlays).set(id, { content: children, isVisible }), true);
  }, [children, id, isVisible, store]);

  const handleBackPress = useEffectEvent(() => {
    if (isVisible) {
      onRequestClose();
    }
    return isVisible;
  });

  // Subscribes once, so the most recently opened overlay handles the event first.
  useEffect(
    () =>
      Platform.OS === "android"
        ? BackHandler.addEventListener("hardwareBackPress", () => handleBackPress()).remove
        : undefined,
    [],
  );

  return null;
}
