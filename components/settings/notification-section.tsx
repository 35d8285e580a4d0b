import type { ReactElement } from "react";
import { Card, Notice, Section, SwitchRow } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";
import { useNotificationPreference } from "@/hooks/use-notification-preference";

export function NotificationSection(): ReactElement {
  const { openSettings } = useDevices();
  const { isEnabled, isBlocked, setIsEnabled } = useNotificationPreference();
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
      {isBlocked && (
        <Notice
          tone="warning"
          title="Notifications are off for Candlewalk"
          message="You see updates only while the app is open."
          action={{ label: "Open Settings", onPress: openSettings }}
        />
      )}
    </Section>
  );
}
