import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { Button, StatusView } from "@/components/ui";
import { ANNIVERSARY_WINDOW_DAYS } from "@/domain/life-date";
import { useSelfPerson } from "@/hooks/use-kinship";
import type { PeopleFilter } from "@/hooks/use-people-list";

const EMPTY_FILTER_STATES: Record<Exclude<PeopleFilter["type"], "all">, ComponentProps<typeof StatusView>> = {
  withGrave: { icon: "pin", title: "No one has a grave yet", message: "Open a person to record or link their grave." },
  noGrave: { icon: "pin", title: "Everyone has a grave", message: "People without a recorded grave appear here." },
  cemetery: { icon: "cemetery", title: "No one is recorded here", message: "Edit a grave to say who is buried in it." },
  ancestors: { icon: "tree", title: "No ancestors yet", message: "Open your own page and add your parents." },
  anniversaries: {
    icon: "calendar",
    title: `No anniversaries in the next ${ANNIVERSARY_WINDOW_DAYS} days`,
    message: "Births and deaths appear here when their exact day is recorded.",
  },
};

interface NoMatchesViewProps {
  query: string;
  filter: PeopleFilter;
  onClearFilter: () => void;
  onChooseSelf: () => void;
}

/** Says why the list is empty and what to do next. */
export function NoMatchesView({ query, filter, onClearFilter, onChooseSelf }: NoMatchesViewProps): ReactElement {
  const hasSelf = useSelfPerson() !== undefined;
  if (filter.type === "all") {
    return (
      <StatusView icon="search" title="No one matches" message="Try fewer letters, a place or a year.">
        <Button
          label={`Add “${query}”`}
          variant="secondary"
          onPress={() => router.push({ pathname: "/person/new", params: { text: query } })}
        />
      </StatusView>
    );
  }
  if (filter.type === "ancestors" && !hasSelf) {
    return (
      <StatusView icon="account" title="Which one is you?" message="Choose who you are to see your ancestors.">
        <Button label="Choose who you are" onPress={onChooseSelf} />
      </StatusView>
    );
  }
  const clearButton = (
    <Button label={query ? "Search everyone" : "Show everyone"} variant="secondary" onPress={onClearFilter} />
  );
  return query ? (
    <StatusView icon="search" title="No one matches" message="A filter is narrowing this search.">
      {clearButton}
    </StatusView>
  ) : (
    <StatusView {...EMPTY_FILTER_STATES[filter.type]}>{clearButton}</StatusView>
  );
}
