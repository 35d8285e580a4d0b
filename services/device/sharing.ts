/** It has no name, because Android identifies a picked document only by an opaque content URI. */
export interface PickedFile {
  /** Zero when the document provider does not report a size. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Exchanges links and files with other apps. */
export interface Sharing {
  shareLink(url: string): Promise<void>;
  shareTextFile(fileName: string, text: string, mimeType: string): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
