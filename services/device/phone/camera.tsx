import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { Camera, CameraPreviewProps } from "../camera";

function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) {
        throw new Error("takePhoto() was called while CameraView was unmounted");
      }
      const { uri } = await viewRef.current.takePictureAsync({ quality: 0.9, shutterSound: false });
      return uri;
    },
  }));
  return <CameraView ref={viewRef} style={StyleSheet.absoluteFill} onCameraReady={onReady} onMountError={onError} />;
}

export const phoneCamera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
