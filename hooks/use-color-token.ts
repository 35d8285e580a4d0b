import { useCSSVariable } from "uniwind";

/** The `--color-*` tokens of globals.css that are needed as values. */
export type ColorToken =
  | "background"
  | "card"
  | "border"
  | "fill"
  | "foreground"
  | "muted"
  | "accent"
  | "accent-soft"
  | "on-accent"
  | "success"
  | "danger"
  | "map-ground"
  | "location";

/** For props that take a color value instead of a class name. */
export function useColorToken(token: ColorToken): string {
  return useCSSVariable(`--color-${token}`) as string;
}
