export interface TextRecognizer {
  /** `jpegUri` must be an existing local JPEG file. Returns the lines in reading order. */
  recognizeLines(jpegUri: string): Promise<string[]>;
}
