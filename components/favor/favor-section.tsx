import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button, ListRow, RowGroup, Section } from "@/components/ui";
import type { Favor } from "@/domain/api/favors";
import { type Coordinates, formatDistance, getDistanceM } from "@/domain/geo";
import { joinDetails } from "@/domain/text";
import { FavorThumbnail } from "./favor-photo";
import { getFavorTitle, STATUS_TAGS, TYPE_LABELS } from "./favor-wording";

/** Each row downloads a thumbnail, so a long section is shown in pages. */
const PAGE_SIZE = 10;

interface FavorSectionProps {
  title: string;
  favors: readonly Favor[];
  /** When given, a row shows its distance from here in place of its status. */
  origin?: Coordinates;
}

function describeFavor({ type, status, grave, site }: Favor, origin: Coordinates | undefined): string {
  const detail = origin && site ? `${formatDistance(getDistanceM(origin, site))} away` : STATUS_TAGS[status].label;
  return `${joinDetails(TYPE_LABELS[type], grave?.cemeteryName)}\n${detail}`;
}

/** Renders nothing when `favors` is empty. */
export function FavorSection({ title, favors, origin }: FavorSectionProps): ReactElement | null {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (favors.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {favors.slice(0, rowCount).map((favor) => (
          <ListRow
            key={favor.id}
            title={getFavorTitle(favor)}
            subtitle={describeFavor(favor, origin)}
            leading={<FavorThumbnail favor={favor} className="size-14 rounded-lg" />}
            onPress={() => router.push(`/favor/${favor.id}`)}
          />
        ))}
      </RowGroup>
      {favors.length > rowCount && (
        <Button label="Show more" variant="plain" size="small" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}
