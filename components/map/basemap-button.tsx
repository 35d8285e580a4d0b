import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-app-status";
import { useMapPreferences } from "@/store/map-preferences";
import { showSnackbar } from "@/store/snackbar-store";

export function BasemapButton(): ReactElement {
  const isSatellite = useMapPreferences((preferences) => preferences.basemap === "satellite");
  const isOnline = useIsOnline();

  function toggleBasemap(): void {
    if (isSatellite || isOnline) {
      useMapPreferences.setState({ basemap: isSatellite ? "street" : "satellite" });
    } else {
      showSnackbar("You're offline. The satellite view needs a connection.");
    }
  }

  return (
    <IconButton
      icon={isSatellite ? "map" : "layers"}
      label={isSatellite ? "Show street map" : "Show satellite view"}
      onPress={toggleBasemap}
    />
  );
}
