export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface TemporaryJpeg {
  uri: string;
  width: number;
  height: number;
}

/** Persistent JPEG files. Callers store names, never URIs, because the iOS container path changes between installs. */
export interface PhotoFiles {
  /** Writes an upright copy without EXIF whose longer edge is at most `maxEdge`. The caller saves or removes it. */
  createTemporaryJpeg(sourceUri: string, maxEdge: number): Promise<TemporaryJpeg>;
  removeTemporaryFile(temporaryUri: string): Promise<void>;
  /** Moves the temporary file at `temporaryUri`. */
  save(name: string, temporaryUri: string): Promise<void>;
  /** Atomic: an interrupted write leaves no partial file under `name`. */
  writeBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  getUri(name: string): Promise<string | null>;
  listNames(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** Sends the file with PUT. Resolves for every HTTP status and rejects on a transport failure. */
  upload(name: string, request: FileRequest): Promise<{ status: number; body: string }>;
}
