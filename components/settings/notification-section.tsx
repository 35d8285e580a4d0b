import type { ReactElement } from "react";
import { Card, Notice, Section, SwitchRow } from "@/components/ui";
import { useIsGuest } from "@/hooks/use-account";
import { useDevices } from "@/hooks/use-app-services";
import { useNotificationPreference } from "@/hooks/use-notification-preference";

export function NotificationSection(): ReactElement {
  const { openSettings } = useDevices();
  const isGuest = useIsGuest();
  const { isEnabled, permission, setIsEnabled, requestPermission } = useNotificationPreference();
  const permissionAction = {
    granted: undefined,
    denied: { label: "Open Settings", onPress: openSettings },
    undetermined: { label: "Allow notifications", onPress: requestPermission },
  }[permission ?? "granted"];
  return (
    <Section title="Notifications">
      <Card>
        <SwitchRow
          title="Favor updates"
          subtitle="When a favor is accepted, or its proof arrives. They can come late while Candlewalk is closed."
          value={isEnabled}
          onChange={setIsEnabled}
        />
      </Card>
      {isEnabled && !isGuest && permissionAction && (
        <Notice
          tone="warning"
          title="Notifications are off for Candlewalk"
          message="You see updates only while the app is open."
          action={permissionAction}
        />
      )}
    </Section>
  );
}
