import { once } from "es-toolkit";
import { createWorker } from "tesseract.js";
import type { TextRecognizer } from "@/services/device/text-recognizer";

const getWorker = once(() =>
  createWorker("eng", undefined, {
    workerPath: `${location.origin}/vendor/worker.min.js`,
    corePath: `${location.origin}/vendor/tesseract-core-simd-lstm.wasm.js`,
    langPath: `${location.origin}/vendor`,
    cacheMethod: "none",
  }),
);

export const browserTextRecognizer: TextRecognizer = {
  async recognizeLines(jpegUri) {
    const { data } = await (await getWorker()).recognize(jpegUri);
    return data.text.split("\n").filter((line) => line.trim() !== "");
  },
};
