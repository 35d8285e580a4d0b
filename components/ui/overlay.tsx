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

type OverlaysById = ReadonlyMap<string, ReactNode>;

const OverlayStoreContext = createContext<StoreApi<OverlaysById> | null>(null);

/**
 * Renders each `Overlay` above `children` and hides the lower layers from screen readers. Overlays are plain views
 * because iOS cannot present a native modal while another one is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<OverlaysById>(() => new Map()));
  const overlays = Array.from(useStore(store));
  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={overlays.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View key={id} aria-hidden={index < overlays.length - 1} collapsable={false} className="absolute inset-0">
          {content}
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

/** Moves `children` to the nearest `OverlayHost`. They receive the host's contexts, not the caller's. */
export function Overlay({ children, onRequestClose }: OverlayProps): null {
  const store = use(OverlayStoreContext);
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store?.setState((overlays) => new Map(Array.from(overlays).filter(([key]) => key !== id)), true);
  }, [id, store]);

  useLayoutEffect(() => {
    store?.setState((overlays) => new Map(overlays).set(id, children), true);
  }, [children, id, store]);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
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
