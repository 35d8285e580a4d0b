import type { ComponentType, Ref } from "react";

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}
