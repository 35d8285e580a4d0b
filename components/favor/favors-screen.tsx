import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { IconButton, Screen, SegmentedControl, TabHeader } from "@/components/ui";
import { useIsGuest } from "@/hooks/use-account";
import { useAsyncAction } from "@/hooks/use-async-action";
import { invalidateFavors } from "@/hooks/use-favors";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { NearbyFavors } from "./nearby-favors";
import { OwnFavors } from "./own-favors";
import { SaveAccountView } from "./save-account-view";

const SEGMENTS = [
  { label: "My requests", value: "own" },
  { label: "Nearby", value: "nearby" },
] as const;

export function FavorsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const isGuest = useIsGuest();
  const paddingBottom = useTabBarInset();
  const [segment, setSegment] = useState<"own" | "nearby">("own");
  const refresh = useAsyncAction(() => invalidateFavors(queryClient));

  if (isGuest) {
    return (
      <Screen>
        <TabHeader title="Favors" />
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
          <SaveAccountView />
        </ScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader
        title="Favors"
        actions={
          <>
            <IconButton icon="notification" label="Updates" onPress={() => router.push("/favor/updates")} />
            <IconButton icon="add" label="New request" variant="primary" onPress={() => router.push("/favor/new")} />
          </>
        }
      />
      <View className="px-4 pb-2">
        <SegmentedControl label="Favors to show" options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      <ScrollView
        key={segment}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />}
      >
        <View className="grow gap-5 px-4 pt-2">{segment === "own" ? <OwnFavors /> : <NearbyFavors />}</View>
      </ScrollView>
    </Screen>
  );
}
