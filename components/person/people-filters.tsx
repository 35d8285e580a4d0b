import { type ReactElement, useState } from "react";
import { Chip } from "@/components/ui";
import { useCemeteriesWithGraves } from "@/hooks/use-cemeteries";
import type { PeopleFilter } from "@/hooks/use-people-list";
import { ChoiceSheet } from "./choice-sheet";

const FILTER_CHIPS = [
  { type: "all", label: "All" },
  { type: "withGrave", label: "With grave" },
  { type: "noGrave", label: "No grave" },
  { type: "ancestors", label: "Ancestors" },
  { type: "anniversaries", label: "Anniversaries" },
] as const;

interface PeopleFiltersProps {
  filter: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
}

export function PeopleFilters({ filter, onChange }: PeopleFiltersProps): ReactElement {
  const cemeteries = useCemeteriesWithGraves();
  const [isCemeterySheetOpen, setIsCemeterySheetOpen] = useState(false);
  const cemetery = cemeteries.find(({ id }) => filter.type === "cemetery" && filter.cemeteryId === id);
  return (
    <>
      {FILTER_CHIPS.map(({ type, label }) => (
        <Chip key={type} label={label} isSelected={filter.type === type} onPress={() => onChange({ type })} />
      ))}
      {cemeteries.length > 0 && (
        <Chip
          label={cemetery?.name ?? "Cemetery"}
          icon="cemetery"
          isSelected={filter.type === "cemetery"}
          onPress={() => setIsCemeterySheetOpen(true)}
        />
      )}
      {isCemeterySheetOpen && (
        <ChoiceSheet
          title="Buried at"
          options={cemeteries.map(({ id, name }) => ({ label: name, value: id }))}
          value={cemetery?.id}
          onChange={(cemeteryId) => onChange({ type: "cemetery", cemeteryId })}
          onClose={() => setIsCemeterySheetOpen(false)}
        />
      )}
    </>
  );
}
