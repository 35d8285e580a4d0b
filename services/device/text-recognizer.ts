export interface TextRecognizer {
  /** `jpegUri` must be an existing local JPEG file. Returns the lines from top to bottom. */
  recognizeLines(jpegUri: string): Promise<string[]>;
}
