import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "../sharing";

export const phoneSharing: Sharing = {
  async shareLink(url) {
    // expo-sharing accepts only files, and Share's `url` option is ignored on Android.
    await Share.share({ message: url });
  },
  async shareTextFile(fileName, text, mimeType) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async pickFile() {
    const { result: file } = await File.pickFileAsync({});
    return file && { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
