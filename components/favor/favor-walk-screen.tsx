import { router } from "expo-router";
import type { ReactElement } from "react";
import { Card, ListRow } from "@/components/ui";
import { GuidanceView } from "@/components/visit/guidance-view";
import { useFavor } from "@/hooks/use-favors";
import { usePosition } from "@/hooks/use-position";
import { FavorActionButton, findAllowedAction } from "./favor-action-button";
import { FavorFallbackScreen } from "./favor-fallback-screen";
import { FavorThumbnail } from "./favor-photo";
import { getFavorTitle, TYPE_LABELS } from "./favor-wording";

export function FavorWalkScreen({ favorId }: { favorId: string }): ReactElement {
  const query = useFavor(favorId);
  const position = usePosition(0);
  const favor = query.data;
  if (!favor?.site) {
    return <FavorFallbackScreen query={query} />;
  }
  const action = findAllowedAction(favor, ["accept", "submit"]);
  return (
    <GuidanceView
      title="To the grave"
      target={favor.site}
      position={position}
      footer={action && <FavorActionButton favorId={favorId} action={action} />}
    >
      <Card>
        <ListRow
          title={getFavorTitle(favor)}
          subtitle={[TYPE_LABELS[favor.type], favor.site.plotNote].filter(Boolean).join("\n")}
          leading={<FavorThumbnail favor={favor} className="size-21 rounded-lg" />}
          onPress={() => router.dismissTo(`/favor/${favorId}`)}
        />
      </Card>
    </GuidanceView>
  );
}
