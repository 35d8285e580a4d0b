import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button, ScrollScreen, StatusView } from "@/components/ui";
import { navigateBack } from "@/utils/navigation";
import { QueryStatusView } from "./query-status";

/** Takes the place of a favor's screen while the favor is loading, has failed to load, or is not available. */
export function FavorFallbackScreen({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <ScrollScreen title="Favor">
      {query.data === undefined ? (
        <QueryStatusView query={query} loadingLabel="Opening the favor" />
      ) : (
        <StatusView
          icon="candle"
          title="This favor is no longer available"
          message="It was withdrawn, its deadline passed, or someone else accepted it."
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </StatusView>
      )}
    </ScrollScreen>
  );
}
