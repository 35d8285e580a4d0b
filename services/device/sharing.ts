export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Exchanges links and files with other apps. */
export interface Sharing {
  shareLink(url: string): Promise<void>;
  shareTextFile(fileName: string, text: string, mimeType: string): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
