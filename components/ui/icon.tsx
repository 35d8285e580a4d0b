import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { type ColorToken, useColorToken } from "@/hooks/use-color-token";
import { ICON_GLYPHS, type IconName } from "./icon-glyphs";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control provides the accessibility label. */
export function Icon({ name, size = 22, color = "foreground" }: IconProps): ReactElement {
  const colorValue = useColorToken(color);
  const [iosGlyph, materialGlyph] = ICON_GLYPHS[name];
  return Platform.OS === "ios" ? (
    // A native view receives its props as they are, so `aria-hidden` would have no effect.
    <SymbolView accessibilityElementsHidden name={iosGlyph} size={size} tintColor={colorValue} />
  ) : (
    <MaterialIcons aria-hidden name={materialGlyph} size={size} color={colorValue} />
  );
}
