import TextRecognition from "@react-native-ml-kit/text-recognition";
import { File } from "expo-file-system";
import { orderLinesForReading } from "@/domain/inscription";
import type { TextRecognizer } from "../text-recognizer";

export const phoneTextRecognizer: TextRecognizer = {
  async recognizeLines(jpegUri) {
    // The iOS module raises a native exception, which JavaScript cannot catch, when the image does not load.
    if (!jpegUri.startsWith("file://") || !new File(jpegUri).exists) {
      throw new Error("jpegUri must be an existing file:// URI");
    }
    const { blocks } = await TextRecognition.recognize(jpegUri);
    // The native modules do not sort ML Kit's blocks, so the order comes from the frames.
    const lines = blocks.flatMap((block) => block.lines);
    return orderLinesForReading(lines.flatMap(({ text, frame }) => (frame ? { text, ...frame } : [])));
  },
};
