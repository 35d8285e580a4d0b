import { Linking, Platform } from "react-native";
import { openMapsApp } from "./maps-app";

const DESTINATION = { lat: 48.86072, lng: -2.394934 };

test("opens the platform's maps link", async () => {
  await openMapsApp(DESTINATION);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      android: "geo:48.860720,-2.394934?q=48.860720,-2.394934",
      ios: "https://maps.apple.com/?daddr=48.860720,-2.394934",
    }),
  );
});

test("explains when no app handles the link", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await expect(openMapsApp(DESTINATION)).rejects.toThrow("No maps app could be opened on this phone.");
});
