import type { Sharing } from "@/services/device/sharing";
import { showSnackbar } from "@/store/snackbar-store";

export const browserSharing: Sharing = {
  async shareLink(url) {
    await navigator.clipboard.writeText(url);
    showSnackbar("Link copied");
  },
  async shareTextFile(fileName, text, mimeType) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(
          file ? { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null,
        );
      });
      input.click();
    }),
};
