import type { ReactElement } from "react";
import { LocationNotice } from "@/components/map/location-notice";
import { LoadingView, StatusView } from "@/components/ui";
import { NEARBY_DISTANCE_M } from "@/domain/favor";
import type { Coordinates } from "@/domain/geo";
import { useNearbyFavors, useOwnFavors } from "@/hooks/use-favors";
import { usePosition } from "@/hooks/use-position";
import { FavorSection } from "./favor-section";
import { QueryStatusView, StaleDataNotice } from "./query-status";

const SEARCH_STEP_M = 30;
const RANGE_TEXT = `${NEARBY_DISTANCE_M / 1000} km`;

function SearchResults({ position }: { position: Coordinates }): ReactElement {
  const query = useNearbyFavors(position);
  if (!query.data) {
    return <QueryStatusView query={query} loadingLabel="Looking for favors" />;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      <FavorSection title={`Within ${RANGE_TEXT}`} favors={query.data} origin={position} />
      {query.data.length === 0 && (
        <StatusView
          icon="cemetery"
          title="No favors nearby"
          message={`Look here when you visit a cemetery. It lists other people's requests within ${RANGE_TEXT}.`}
        />
      )}
    </>
  );
}

export function NearbyFavors(): ReactElement {
  const { fix, lastKnownFix, status } = usePosition(SEARCH_STEP_M);
  const position = status === "searching" ? lastKnownFix : fix;
  const { data: ownFavors = [] } = useOwnFavors();
  const acceptedFavors = ownFavors.filter((favor) => favor.role === "helper" && favor.status === "accepted");
  return (
    <>
      <FavorSection title="You are helping" favors={acceptedFavors} />
      <LocationNotice status={status} fallback="Favors near you are found by your position." />
      {position && <SearchResults position={position} />}
      {status === "searching" && !position && <LoadingView label="Finding your position" />}
    </>
  );
}
