import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, StatusView } from "@/components/ui";
import type { Favor } from "@/domain/api/favors";
import { useOwnFavors } from "@/hooks/use-favors";
import { FavorSection } from "./favor-section";
import { QueryStatusView, StaleDataNotice } from "./query-status";

const SECTION_TITLES = ["Proof to review", "You are helping", "Open requests", "Past requests", "Past help"] as const;

function getSectionTitle({ role, status, dueAt }: Favor): (typeof SECTION_TITLES)[number] {
  if (role === "helper") {
    return dueAt ? "You are helping" : "Past help";
  }
  if (status === "proof_submitted") {
    return "Proof to review";
  }
  return dueAt ? "Open requests" : "Past requests";
}

export function OwnFavors(): ReactElement {
  const query = useOwnFavors();
  const favors = query.data;
  if (!favors) {
    return <QueryStatusView query={query} loadingLabel="Loading your favors" />;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      {favors.length === 0 && (
        <StatusView
          icon="candle"
          title="No requests yet"
          message="When you cannot visit, ask someone at the cemetery to light a candle or take a photo."
        >
          <Button label="Request a favor" icon="add" onPress={() => router.push("/favor/new")} />
        </StatusView>
      )}
      {SECTION_TITLES.map((title) => (
        <FavorSection key={title} title={title} favors={favors.filter((favor) => getSectionTitle(favor) === title)} />
      ))}
    </>
  );
}
