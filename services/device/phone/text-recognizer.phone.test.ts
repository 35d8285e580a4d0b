import TextRecognition from "@react-native-ml-kit/text-recognition";
import { phoneTextRecognizer } from "./text-recognizer";

jest.mock("@react-native-ml-kit/text-recognition", () => ({ recognize: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn((uri) => ({ exists: !uri.includes("missing") })) }));

function buildBlock(text, top) {
  return { lines: [{ text, frame: { left: 0, top, width: 300, height: 40 } }] };
}

test("orders the lines of all blocks by position", async () => {
  TextRecognition.recognize.mockResolvedValue({ blocks: [buildBlock("1931-2004", 100), buildBlock("ANA REYES", 0)] });
  expect(await phoneTextRecognizer.recognizeLines("file:///cache/stone.jpg")).toEqual(["ANA REYES", "1931-2004"]);
});

test.each(["ph://asset", "/cache/stone.jpg", "file:///cache/missing.jpg"])("never passes %s to ML Kit", async (uri) => {
  await expect(phoneTextRecognizer.recognizeLines(uri)).rejects.toThrow("existing file:// URI");
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
