import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ShareGraveSheet } from "@/components/share/share-grave-sheet";
import { AddToTripSheet } from "@/components/trip/add-to-trip-sheet";
import { ActionTile, Button } from "@/components/ui";
import type { Grave } from "@/domain/records";

export function GraveActions({ grave }: { grave: Grave }): ReactElement {
  const [openSheet, setOpenSheet] = useState<"trip" | "share" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View className="gap-2">
      <Button label="Navigate here" icon="navigate" onPress={() => router.push(`/navigate/${grave.id}`)} />
      <View className="flex-row flex-wrap gap-2">
        <ActionTile icon="route" label="Add to trip" onPress={() => setOpenSheet("trip")} />
        <ActionTile icon="share" label="Share" onPress={() => setOpenSheet("share")} />
        <ActionTile icon="candle" label="Request favor" onPress={() => router.push(`/favor/new?graveId=${grave.id}`)} />
      </View>
      {openSheet === "trip" && <AddToTripSheet grave={grave} onClose={closeSheet} />}
      {openSheet === "share" && <ShareGraveSheet grave={grave} onClose={closeSheet} />}
    </View>
  );
}
