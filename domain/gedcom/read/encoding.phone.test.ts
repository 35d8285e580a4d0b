import { decodeChunks, readDeclaredEncoding } from "./encoding";

// Metro resolves these to the npm packages. The trailing slash makes Jest skip Node's built-in modules too.
jest.mock("buffer", () => jest.requireActual("buffer/"));
jest.mock("string_decoder", () => jest.requireActual("string_decoder/"));

test("the runtime's TextDecoder lacks UTF-16, so the other tests prove that the library does not need it", () => {
  expect(() => new TextDecoder("utf-16le")).toThrow("utf-16le");
});

test.each([
  ["UTF-8", "utf8"],
  ["UNICODE", "utf16le"],
  ["ANSI", "latin1"],
  ["ANSEL", "latin1"],
])("decodes CHAR %s", (label, nodeEncoding) => {
  const text = `0 HEAD\n1 CHAR ${label}\n1 NOTE Tomás Müller\n`;
  const bytes = Uint8Array.from(Buffer.from(text, nodeEncoding));
  const chunks = Array.from(decodeChunks(bytes, readDeclaredEncoding(bytes)));
  expect(chunks.map((chunk) => chunk.text).join("")).toBe(text);
});
