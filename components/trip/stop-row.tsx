import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { ListRow, type ListRowProps } from "@/components/ui";
import { formatDistance, getDistanceM } from "@/domain/geo";
import { joinDetails } from "@/domain/text";
import type { ResolvedStop } from "@/domain/trip";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import type { TripDetails } from "@/hooks/use-trips";
import { StopBadge } from "./stop-badge";

/** The outcome of a closed stop, or the leg that leads to a pending one. */
function describeStop(stop: ResolvedStop, previous: ResolvedStop | undefined): string {
  if (stop.state === "skipped") {
    return "Skipped";
  }
  if (stop.state === "visited") {
    return stop.visitedAt ? `Visited at ${lightFormat(stop.visitedAt, "HH:mm")}` : "Visited";
  }
  if (previous?.state === "pending") {
    return `${formatDistance(getDistanceM(previous.grave, stop.grave))} further`;
  }
  return previous ? "Next stop" : "First stop";
}

interface StopRowProps extends Pick<ListRowProps, "onPress" | "hasChevron"> {
  details: TripDetails;
  stop: ResolvedStop;
}

export function StopRow({ details, stop, ...rowProps }: StopRowProps): ReactElement {
  const getSummary = useGraveSummarizer();
  const { title, lifespan, cemetery } = getSummary(stop.grave);
  const index = details.stops.indexOf(stop);
  const otherCemetery = cemetery === details.cemetery ? undefined : cemetery;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        describeStop(stop, details.stops[index - 1]),
        lifespan,
        otherCemetery?.name,
        stop.grave.plotNote,
      )}
      leading={<StopBadge stopNumber={index + 1} state={stop.state} isNext={stop === details.pendingStops[0]} />}
      {...rowProps}
    />
  );
}
