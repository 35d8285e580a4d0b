import { router } from "expo-router";
import type { ReactElement } from "react";
import { Card, ListRow, Section } from "@/components/ui";
import type { Favor } from "@/domain/api/favors";
import { FavorGallery } from "./favor-photo";

/** The grave's photo and the way to its pin. Renders nothing when the user may not see them. */
export function SiteSection({ favor: { id, role, site } }: { favor: Favor }): ReactElement | null {
  if (!site) {
    return null;
  }
  return (
    <Section title="The grave">
      <Card>
        <ListRow
          icon="navigate"
          title={role === "requester" ? "Show on the map" : "Walk to the grave"}
          subtitle={site.plotNote ?? undefined}
          onPress={() => router.push(`/favor/${id}/walk`)}
        />
      </Card>
      {site.photoId ? <FavorGallery favorId={id} photoIds={[site.photoId]} /> : null}
    </Section>
  );
}
