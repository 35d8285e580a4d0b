import { type ReactElement, useEffect, useRef } from "react";
import { MapPanel, type MapPanelHandle } from "@/components/map/map-panel";
import type { ResolvedStop } from "@/domain/trip";
import { useRouteShape } from "@/hooks/use-route-shape";
import { createStopMarkers } from "./stop-markers";

/** An overview of a trip's stops. */
export function RouteMap({ stops }: { stops: readonly ResolvedStop[] }): ReactElement {
  const mapRef = useRef<MapPanelHandle>(null);
  const routeShape = useRouteShape(stops.filter((stop) => stop.state !== "skipped").map((stop) => stop.grave));

  useEffect(() => {
    mapRef.current?.fitPositions(stops.map((stop) => stop.grave));
  }, [stops]);

  return (
    <MapPanel
      ref={mapRef}
      className="h-56 rounded-2xl"
      initialPositions={stops.map((stop) => stop.grave)}
      shapes={[routeShape]}
      getMarkers={(viewport) => createStopMarkers(stops, viewport)}
    />
  );
}
