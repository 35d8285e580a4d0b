import type { ReactElement } from "react";
import { formatPhotoTime } from "@/components/photo/library-tile";
import { StopBadge } from "@/components/trip/stop-badge";
import { IconButton, ListRow } from "@/components/ui";
import { formatCoordinates } from "@/domain/geo";
import { UNNAMED_CEMETERY } from "@/domain/grave";
import { formatGroupTitle, type ImportGroup } from "@/domain/import";
import { joinDetails } from "@/domain/text";
import { useCemeterySuggestion } from "@/hooks/use-cemetery-suggestion";

interface GroupHeaderProps {
  group: ImportGroup;
  cardNumber: number;
  onOpenMenu: () => void;
}

export function GroupHeader({ group, cardNumber, onOpenMenu }: GroupHeaderProps): ReactElement {
  const { pin, photos, plotNote } = group;
  const suggestion = useCemeterySuggestion(pin);
  const cemeteryName = (group.cemeteryName ?? suggestion?.name) || UNNAMED_CEMETERY;
  return (
    <ListRow
      title={formatGroupTitle(group)}
      subtitle={
        pin ? `${joinDetails(cemeteryName, plotNote)}\n${formatCoordinates(pin)}` : formatPhotoTime(photos[0].takenAtMs)
      }
      leading={pin && <StopBadge stopNumber={cardNumber} state="pending" />}
      accessory={<IconButton icon="more" label="More actions" variant="plain" onPress={onOpenMenu} />}
    />
  );
}
