import { xor } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { LibraryTile, TILE_COLUMN_COUNT } from "@/components/photo/library-tile";
import { AppText, Button, FieldError, Sheet, VirtualList } from "@/components/ui";
import type { ImportPhoto } from "@/domain/import";
import { formatGraveTitle } from "@/domain/person-name";
import { formatCount } from "@/domain/text";

interface PhotoChoiceSheetProps {
  title: string;
  instructions: string;
  /** Precedes the number of photos on the button. */
  submitVerb: string;
  photos: readonly ImportPhoto[];
  initialPhotos?: readonly ImportPhoto[];
  maxCount: number;
  onSubmit: (assetIds: string[]) => void;
  onClose: () => void;
}

export function PhotoChoiceSheet({
  photos,
  initialPhotos = [],
  maxCount,
  ...props
}: PhotoChoiceSheetProps): ReactElement {
  const [assetIds, setAssetIds] = useState(() => initialPhotos.map(({ assetId }) => assetId));
  const isOverLimit = assetIds.length > maxCount;
  const footer = (
    <>
      {isOverLimit && <FieldError message={`Choose at most ${formatCount(maxCount, "photo")}.`} />}
      <Button
        label={`${props.submitVerb} ${formatCount(assetIds.length, "photo")}`}
        disabled={isOverLimit || (assetIds.length === 0 && maxCount > 0)}
        onPress={() => props.onSubmit(assetIds)}
      />
    </>
  );
  return (
    <Sheet title={props.title} layout="fill" footer={footer} onClose={props.onClose}>
      <VirtualList
        data={photos}
        numColumns={TILE_COLUMN_COUNT}
        keyExtractor={({ assetId }) => assetId}
        ListHeaderComponent={
          <AppText variant="detail" color="muted" className="px-1 pb-3">
            {props.instructions}
          </AppText>
        }
        renderItem={({ item }) => (
          <LibraryTile
            photo={item}
            caption={item.inscription?.people.length ? formatGraveTitle(item.inscription.people) : undefined}
            isSelected={assetIds.includes(item.assetId)}
            onPress={() => setAssetIds(xor(assetIds, [item.assetId]))}
          />
        )}
      />
    </Sheet>
  );
}
