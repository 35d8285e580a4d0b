import { type ReactElement, useState } from "react";
import { Button, FieldError, Sheet } from "@/components/ui";
import { formatCount } from "@/domain/text";
import { useDevices } from "@/hooks/use-app-services";
import type { LibraryAsset } from "@/services/device/photo-library";
import { readLibrarySource } from "@/services/photos/library-source";
import type { PhotoSource } from "@/services/photos/store-photo";
import { LibraryGrid } from "./library-grid";

interface LibrarySheetProps {
  maxCount: number;
  onPick: (sources: PhotoSource[]) => Promise<void>;
  onClose: () => void;
}

export function LibrarySheet({ maxCount, onPick, onClose }: LibrarySheetProps): ReactElement {
  const { photoLibrary } = useDevices();
  const [assets, setAssets] = useState<LibraryAsset[]>([]);
  const isOverLimit = assets.length > maxCount;

  async function confirmSelection(): Promise<void> {
    await onPick(await Promise.all(assets.map((asset) => readLibrarySource(photoLibrary, asset))));
  }

  const footer = assets.length > 0 && (
    <>
      {isOverLimit && <FieldError message={`There is room for ${formatCount(maxCount, "more photo")}.`} />}
      <Button label={`Add ${formatCount(assets.length, "photo")}`} disabled={isOverLimit} onPress={confirmSelection} />
    </>
  );
  return (
    <Sheet title="Your photos" layout="fill" footer={footer} onClose={onClose}>
      <LibraryGrid selectedAssets={assets} onChange={setAssets} />
    </Sheet>
  );
}
