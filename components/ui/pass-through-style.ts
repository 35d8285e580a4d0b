import { StyleSheet } from "react-native";

/** The view ignores touches and its children receive them. CSS has no such value, so no class name does this. */
export const PASS_THROUGH_STYLE = StyleSheet.create({ view: { pointerEvents: "box-none" } }).view;
