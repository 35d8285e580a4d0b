import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";
import { phoneCamera } from "./camera";

test.each([true, false])("resolves the permission request to granted=%s", async (granted) => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted });
  expect(await phoneCamera.requestPermission()).toBe(granted);
});

test("takes a processed photo, which is the only kind that is reliably upright", async () => {
  const takePicture = jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: "file:///cache/a.jpg" });
  const ref = createRef();
  await render(<phoneCamera.Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  expect(await ref.current.takePhoto()).toBe("file:///cache/a.jpg");
  expect(takePicture.mock.calls[0][0].skipProcessing).toBeUndefined();
});
