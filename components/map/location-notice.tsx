import type { ReactElement } from "react";
import { Notice } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";
import type { LocationStatus } from "@/services/position-watch";

const EXPLANATIONS: Partial<Record<LocationStatus, { title: string; advice: string }>> = {
  denied: { title: "Location is off for Candlewalk", advice: "You can allow it in Settings." },
  approximate: { title: "Your location is only approximate", advice: "You can turn on precise location in Settings." },
  unavailable: { title: "No GPS signal", advice: "Check that location is on, and move under open sky." },
};

interface LocationNoticeProps {
  status: LocationStatus;
  /** A sentence that says what the screen does without a precise position. */
  fallback: string;
}

/** Explains why there is no precise position. Renders nothing while searching or tracking. */
export function LocationNotice({ status, fallback }: LocationNoticeProps): ReactElement | null {
  const { openSettings } = useDevices();
  const explanation = EXPLANATIONS[status];
  if (!explanation) {
    return null;
  }
  const action = status === "unavailable" ? undefined : { label: "Open Settings", onPress: openSettings };
  return (
    <Notice tone="warning" title={explanation.title} message={`${fallback} ${explanation.advice}`} action={action} />
  );
}
