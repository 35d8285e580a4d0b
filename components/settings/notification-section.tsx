import type { ReactElement } from "react";
import { Card, Section, SwitchRow } from "@/components/ui";
import { useNotificationPreference } from "@/hooks/use-notification-preference";

export function NotificationSection(): ReactElement {
  const { isEnabled, setIsEnabled } = useNotificationPreference();
  return (
    <Section title="Notifications">
      <Card>
        <SwitchRow
          title="Favor updates"
          subtitle="When a favor is accepted, or its proof arrives."
          value={isEnabled}
          onChange={setIsEnabled}
        />
      </Card>
    </Section>
  );
}
