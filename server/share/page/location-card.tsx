import type { ReactElement } from "react";
import { type Coordinates, formatCoordinates } from "@/domain/geo";

export const MAPBOX_ORIGIN = "https://api.mapbox.com";

/** The Static Images API draws Mapbox's logo and attribution into the image, so the page must not crop it. */
function getMapboxImageUrl({ lat, lng }: Coordinates, accessToken: string): string {
  const camera = `${lng.toFixed(6)},${lat.toFixed(6)},16.5`;
  const query = new URLSearchParams({ access_token: accessToken });
  return `${MAPBOX_ORIGIN}/styles/v1/mapbox/outdoors-v12/static/${camera}/480x240@2x?${query}`;
}

function DrawnGround(): ReactElement {
  return (
    <svg viewBox="0 0 480 240">
      <pattern id="grid" width="40" height="40" patternUnits="userSpaceOnUse">
        <path className="map-grid" d="M0 40V0H40" />
      </pattern>
      <rect width="480" height="240" fill="url(#grid)" />
      <g className="map-north" transform="translate(452 16)">
        <path d="M0 0 7 18 0 14-7 18z" />
        <text y="36">N</text>
      </g>
    </svg>
  );
}

function CenterPin(): ReactElement {
  return (
    <svg className="map-pin" viewBox="-240 -120 480 240">
      <circle r="28" opacity="0.18" />
      <path
        fillRule="evenodd"
        d="M0 0C-6-11-16-19-16-30a16 16 0 0 1 32 0C16-19 6-11 0 0zM-6-30A6 6 0 0 0 6-30 6 6 0 0 0-6-30z"
      />
    </svg>
  );
}

interface LocationCardProps {
  position: Coordinates;
  mapboxToken: string | undefined;
}

/** The map's layers are stacked, so the drawn ground shows when Mapbox's image does not load. */
export function LocationCard({ position, mapboxToken }: LocationCardProps): ReactElement {
  const coordinates = formatCoordinates(position);
  const query = encodeURIComponent(coordinates.replace(" ", ""));
  return (
    <div className="card">
      <div className="map" role="img" aria-label={`Map with the grave’s pin at ${coordinates}`}>
        <DrawnGround />
        {/* A URL-restricted Mapbox token needs the origin. The path, which holds the share token, is not sent. */}
        {mapboxToken && <img src={getMapboxImageUrl(position, mapboxToken)} alt="" referrerPolicy="origin" />}
        <CenterPin />
      </div>
      <p className="coordinates">{coordinates}</p>
      <div className="actions">
        <a href={`https://maps.apple.com/?ll=${query}&q=Grave`}>Open in Apple Maps</a>
        <a href={`https://www.google.com/maps/search/?api=1&query=${query}`}>Open in Google Maps</a>
      </div>
    </div>
  );
}
