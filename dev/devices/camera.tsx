import { type ReactElement, useEffect, useImperativeHandle, useState } from "react";
import type { Camera, CameraPreviewProps } from "@/services/device/camera";
import { phoneCamera } from "@/services/device/phone/camera";
import { drawHeadstone } from "../samples/draw-headstone";
import { useSimulator } from "../simulator";
import { getLastAddedPhotoUri } from "./photo-library";

const SAMPLE_INSCRIPTIONS = [
  ["ANA REYES", "1931 - 2004"],
  ["IN LOVING MEMORY", "WALTER HOLT", "1899 - 1972"],
  ["EDITH MARSH", "1910 - 1995"],
];

let capturedCount = 0;

/** Returns the last added library photo or a drawn headstone, depending on `cameraSource`. */
async function createSceneUri(): Promise<string> {
  const photoUri = getLastAddedPhotoUri();
  if (photoUri && useSimulator.getState().cameraSource === "library") {
    return photoUri;
  }
  const lines = SAMPLE_INSCRIPTIONS[capturedCount % SAMPLE_INSCRIPTIONS.length];
  return URL.createObjectURL(await drawHeadstone(lines, capturedCount));
}

async function captureScene(sceneUri: string): Promise<string> {
  capturedCount += 1;
  return sceneUri;
}

function StillPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement | null {
  const [sceneUri, setSceneUri] = useState("");
  useEffect(() => {
    void createSceneUri().then(setSceneUri);
  }, []);
  useImperativeHandle(ref, () => ({ takePhoto: () => captureScene(sceneUri) }));
  return sceneUri ? (
    <img
      src={sceneUri}
      alt="Camera preview"
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
      onLoad={onReady}
      onError={onError}
    />
  ) : null;
}

function CameraPreview(props: CameraPreviewProps): ReactElement {
  const usesWebcam = useSimulator((state) => state.cameraSource === "webcam");
  return usesWebcam ? <phoneCamera.Preview {...props} /> : <StillPreview {...props} />;
}

async function getPermission(): Promise<boolean> {
  const { cameraSource } = useSimulator.getState();
  return cameraSource === "webcam" ? phoneCamera.requestPermission() : cameraSource !== "denied";
}

export const browserCamera: Camera = { getPermission, requestPermission: getPermission, Preview: CameraPreview };
