import { once } from "es-toolkit";
import { createWorker } from "tesseract.js";
import type { TextRecognizer } from "@/services/device/text-recognizer";

/** Tesseract reads grass and the grain of a stone as letters, with a low confidence. */
const MIN_LINE_CONFIDENCE = 50;

const getWorker = once(async () => {
  const worker = await createWorker("eng", undefined, {
    workerPath: `${location.origin}/vendor/worker.min.js`,
    corePath: `${location.origin}/vendor/tesseract-core-simd-lstm.wasm.js`,
    langPath: `${location.origin}/vendor`,
    cacheMethod: "none",
  });
  // Tesseract otherwise logs each speck that it skips as a console error.
  await worker.setParameters({ debug_file: "/dev/null" });
  return worker;
});

export const browserTextRecognizer: TextRecognizer = {
  async recognizeLines(jpegUri) {
    const { data } = await (await getWorker()).recognize(jpegUri, {}, { blocks: true });
    const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines));
    return lines.filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE).map(({ text }) => text.trim());
  },
};
