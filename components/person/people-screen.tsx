import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { EmptyTabView } from "@/components/shell/empty-tab-view";
import { AppText, Button, Card, ChipScroller, IconButton, ListRow, Screen, SearchField } from "@/components/ui";
import type { PersonOrder } from "@/domain/person-order";
import { formatCount } from "@/domain/text";
import { useFocusedValue } from "@/hooks/use-focused-value";
import { useSelfPerson } from "@/hooks/use-kinship";
import { type PeopleFilter, usePeopleList } from "@/hooks/use-people-list";
import { useTable } from "@/hooks/use-records";
import { ChoiceSheet } from "./choice-sheet";
import { NoMatchesView } from "./no-matches-view";
import { PeopleFilters } from "./people-filters";
import { PeopleHeader } from "./people-header";
import { PeopleList } from "./people-list";
import { PeopleMenu } from "./people-menu";
import { SelfPicker } from "./self-picker";

const ORDER_OPTIONS = [
  { label: "Family name", value: "familyName" },
  { label: "Given name", value: "givenName" },
  { label: "Date of birth", value: "birthDate" },
  { label: "Date of death", value: "deathDate" },
] as const;

function EmptyPeopleView(): ReactElement {
  return (
    <EmptyTabView
      tabTitle="People"
      icon="people"
      title="No people yet"
      message="Start with yourself or someone you remember, or bring a family tree from another app."
    >
      <Button label="Add person" icon="add" onPress={() => router.push("/person/new")} />
      <Button
        label="Import a family tree"
        icon="importFile"
        variant="secondary"
        onPress={() => router.push("/gedcom/import")}
      />
    </EmptyTabView>
  );
}

function MatchCount({ count }: { count: number }): ReactElement {
  return (
    <AppText role="status" variant="footnote" color="muted" className="px-1 pt-4.5 pb-2 font-semibold">
      {formatCount(count, "match", "matches")}
    </AppText>
  );
}

/** Shown while kinship is off although there are relations to derive it from. */
function SelfPrompt({ onPress }: { onPress: () => void }): ReactElement | null {
  const hasSelf = useSelfPerson() !== undefined;
  const hasRelations = useTable("relations").size > 0;
  return hasRelations && !hasSelf ? (
    <Card className="mt-3">
      <ListRow
        icon="account"
        title="Which one is you?"
        subtitle="See how everyone is related to you."
        onPress={onPress}
      />
    </Card>
  ) : null;
}

function PeopleBrowser(): ReactElement {
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<PeopleFilter>({ type: "all" });
  const [order, setOrder] = useState<PersonOrder>("familyName");
  const [openSheet, setOpenSheet] = useState<"order" | "self" | null>(null);
  const query = searchText.trim();
  const items = usePeopleList({ query, filter, order });
  const closeSheet = (): void => setOpenSheet(null);
  const chooseSelf = (): void => setOpenSheet("self");
  // Matches are ordered by relevance, and anniversaries by day.
  const isSorted = query === "" && filter.type !== "anniversaries";
  const listHeader = query ? <MatchCount count={items.length} /> : <SelfPrompt onPress={chooseSelf} />;

  return (
    <>
      <PeopleHeader />
      <View className="gap-3 px-4 pb-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label="Search people"
              placeholder="Name, place or year"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <PeopleMenu onChooseSelf={chooseSelf} />
        </View>
        <ChipScroller>
          <IconButton
            icon="sort"
            label="Sort"
            className="border border-border self-center"
            disabled={!isSorted}
            onPress={() => setOpenSheet("order")}
          />
          <PeopleFilters filter={filter} onChange={setFilter} />
        </ChipScroller>
      </View>
      <PeopleList
        items={items}
        contentKey={JSON.stringify([query, filter, order])}
        allowsJumping={isSorted}
        header={items.length > 0 ? listHeader : null}
        emptyView={
          <NoMatchesView
            query={query}
            filter={filter}
            onClearFilter={() => setFilter({ type: "all" })}
            onChooseSelf={chooseSelf}
          />
        }
      />
      {openSheet === "order" && (
        <ChoiceSheet title="Sort by" options={ORDER_OPTIONS} value={order} onChange={setOrder} onClose={closeSheet} />
      )}
      {openSheet === "self" && <SelfPicker onClose={closeSheet} />}
    </>
  );
}

export function PeopleScreen(): ReactElement {
  const hasPeople = useFocusedValue(useTable("people").size > 0);
  return <Screen>{hasPeople ? <PeopleBrowser /> : <EmptyPeopleView />}</Screen>;
}
