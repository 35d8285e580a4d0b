import { watchHeadingAsync } from "expo-location";
import { Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import type { Compass } from "../compass";

// Android reports other negative values for valid headings west of north.
const UNKNOWN_TRUE_HEADING = -1;

export const phoneCompass: Compass = {
  async watchHeading(onHeading, onUnavailable) {
    // Without a magnetometer Android stays silent, while iOS calls the error handler.
    if (Platform.OS === "android" && !(await Magnetometer.isAvailableAsync())) {
      throw new Error("Magnetometer.isAvailableAsync() returned false");
    }
    return watchHeadingAsync(
      ({ trueHeading, magHeading }) =>
        onHeading(((trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading) + 360) % 360),
      onUnavailable,
    );
  },
};
