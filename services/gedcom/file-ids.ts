import { CryptoDigestAlgorithm, digest } from "expo-crypto";

/**
 * Returns a generator of version 8 UUIDs that consist of a hash of `bytes` and a counter. The same file yields the same
 * ids on every device, so a repeated import recognizes its people even after they were edited.
 */
export async function createFileIdGenerator(bytes: Uint8Array<ArrayBuffer>): Promise<() => string> {
  const hashBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const hex = Array.from(hashBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  const prefix = `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 24)}`;
  let counter = 0;
  return () => prefix + (counter++).toString(16).padStart(6, "0");
}
