import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";
import { useIsOnline } from "@/hooks/use-app-status";
import { useMapPreferences } from "@/store/map-preferences";
import { showSnackbar } from "@/store/snackbar-store";

export function BasemapButton(): ReactElement | null {
  const { MapView } = useDevices();
  const isSatellite = useMapPreferences((preferences) => preferences.basemap === "satellite");
  const isOnline = useIsOnline();

  function toggleBasemap(): void {
    if (isSatellite || isOnline) {
      useMapPreferences.setState({ basemap: isSatellite ? "street" : "satellite" });
    } else {
      showSnackbar("You're offline. The satellite view needs a connection.");
    }
  }

  if (!MapView) {
    return null;
  }
  return (
    <IconButton
      icon={isSatellite ? "map" : "layers"}
      label={isSatellite ? "Show street map" : "Show satellite view"}
      onPress={toggleBasemap}
    />
  );
}
