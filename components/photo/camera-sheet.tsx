import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { Button, LoadingView, Sheet, StatusView } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";
import { usePermission } from "@/hooks/use-permission";
import type { CameraHandle } from "@/services/device/camera";
import type { PhotoSource } from "@/services/photos/store-photo";
import { PermissionDeniedView } from "./permission-denied-view";

interface CameraSheetProps {
  onCapture: (source: PhotoSource) => Promise<void>;
  onClose: () => void;
}

export function CameraSheet({ onCapture, onClose }: CameraSheetProps): ReactElement {
  const { camera } = useDevices();
  const isGranted = usePermission("camera", camera, false);
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");

  async function capturePhoto(): Promise<void> {
    if (cameraRef.current) {
      await onCapture({ uri: await cameraRef.current.takePhoto(), takenAtMs: Date.now() });
    }
  }

  return (
    <Sheet
      title="Camera"
      layout="fill"
      onClose={onClose}
      footer={
        isGranted && <Button label="Take photo" icon="camera" disabled={status !== "ready"} onPress={capturePhoto} />
      }
    >
      {isGranted === undefined && <LoadingView label="Starting the camera" />}
      {isGranted === false && (
        <PermissionDeniedView
          title="Camera access is off"
          message="To take a photo here, allow Candlewalk to use the camera in Settings."
        />
      )}
      {status === "failed" && (
        <StatusView
          icon="camera"
          title="The camera did not start"
          message="Close this and try again, or choose a photo from your library."
        />
      )}
      {isGranted && status !== "failed" && (
        <View className="flex-1 overflow-hidden rounded-2xl bg-black">
          <camera.Preview ref={cameraRef} onReady={() => setStatus("ready")} onError={() => setStatus("failed")} />
        </View>
      )}
    </Sheet>
  );
}
