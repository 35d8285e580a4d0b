import type { ReactElement } from "react";
import { AppText, Card, ListRow, Section, SegmentedControl, Sheet } from "@/components/ui";
import { useTreePreferences } from "@/store/tree-preferences";

const GENERATION_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ label: String(value), value }));
const DIRECTIONS = [
  { direction: "up", title: "Generations above" },
  { direction: "down", title: "Generations below" },
] as const;
const HINTS = [
  "Tap someone to put them in the centre. Touch and hold to open them.",
  "A pin marks someone with a grave. A number such as +3 counts the relatives beyond them.",
  "A dashed line leads to an adopted, step or foster child, or joins parents with no recorded marriage.",
];

interface TreeOptionsSheetProps {
  onShowList: () => void;
  onClose: () => void;
}

export function TreeOptionsSheet({ onShowList, onClose }: TreeOptionsSheetProps): ReactElement {
  const depth = useTreePreferences((preferences) => preferences.depth);
  return (
    <Sheet title="Tree options" onClose={onClose}>
      {DIRECTIONS.map(({ direction, title }) => (
        <Section key={direction} title={title}>
          <SegmentedControl
            label={title}
            options={GENERATION_OPTIONS}
            value={depth[direction]}
            onChange={(count) => useTreePreferences.setState({ depth: { ...depth, [direction]: count } })}
          />
        </Section>
      ))}
      <Card>
        <ListRow icon="list" title="Show as a list" onPress={onShowList} />
      </Card>
      <Section title="Reading the tree">
        {HINTS.map((hint) => (
          <AppText key={hint} variant="detail" color="muted" className="px-1">
            {hint}
          </AppText>
        ))}
      </Section>
    </Sheet>
  );
}
