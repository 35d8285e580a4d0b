import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { UserFacingError } from "@/domain/user-facing-error";
import type { Sharing } from "../sharing";

export const phoneSharing: Sharing = {
  async shareLink(url) {
    // expo-sharing accepts only files, and Share's `url` option is ignored on Android.
    await Share.share({ message: url });
  },
  async shareTextFile(fileName, text, mimeType) {
    const file = new File(Paths.cache, fileName);
    try {
      file.write(text);
    } catch (cause) {
      throw new UserFacingError("The file could not be made. Free up some storage and try again.", { cause });
    }
    await shareAsync(file.uri, { mimeType });
  },
  async pickFile() {
    // Neither iOS nor Android has a system type for .ged files, so any narrower filter would disable them.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
    // `size` is typed as a number, but both native modules return null when they cannot read it.
    return file && { sizeBytes: file.size ?? 0, readBytes: () => file.bytes() };
  },
};
