import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Button, StatusView } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";

export function PermissionDeniedView({ title, message }: { title: string; message: string }): ReactElement {
  const { openSettings } = useDevices();
  return (
    <ScrollView contentContainerClassName="grow">
      <StatusView icon="lock" title={title} message={message}>
        <Button label="Open Settings" onPress={openSettings} />
      </StatusView>
    </ScrollView>
  );
}
