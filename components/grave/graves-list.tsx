import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { RowGroupCell, SearchField, VirtualList } from "@/components/ui";
import type { Coordinates } from "@/domain/geo";
import { useGraveSearch } from "@/hooks/use-grave-search";
import { useTable } from "@/hooks/use-records";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { NearbyGraveRow } from "./nearby-grave-row";
import { NoGraveMatchesView } from "./no-grave-matches-view";

const ADD_BUTTON_CLEARANCE = 76;

export function GravesList({ origin, addButton }: { origin: Coordinates | null; addButton: ReactNode }): ReactElement {
  const [query, setQuery] = useState("");
  const graves = useGraveSearch(useTable("graves").list(), query, origin);
  const tabBarInset = useTabBarInset();
  return (
    <View className="flex-1 gap-3 px-4">
      <SearchField label="Search graves" placeholder="Name, cemetery or plot" value={query} onChangeText={setQuery} />
      <VirtualList
        data={graves}
        keyExtractor={(grave) => grave.id}
        contentContainerStyle={{ paddingBottom: tabBarInset + ADD_BUTTON_CLEARANCE }}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === graves.length - 1}>
            <NearbyGraveRow grave={item} origin={origin} />
          </RowGroupCell>
        )}
        ListEmptyComponent={<NoGraveMatchesView />}
      />
      <View className="absolute right-4 pb-2" style={{ bottom: tabBarInset }}>
        {addButton}
      </View>
    </View>
  );
}
