export interface Network {
  /** The server's base URL, without a trailing slash. */
  readonly apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Reports the current state, then every change. Returns the unsubscribe function. */
  watchConnectivity(onChange: (isOnline: boolean) => void): () => void;
}
