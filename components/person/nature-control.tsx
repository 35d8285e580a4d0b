import type { ReactElement } from "react";
import { Section, SegmentedControl } from "@/components/ui";
import type { Relation } from "@/domain/records";

const NATURE_OPTIONS = [
  { label: "Birth", value: undefined },
  { label: "Adoptive", value: "adoptive" },
  { label: "Step", value: "step" },
  { label: "Foster", value: "foster" },
] as const;

interface NatureControlProps {
  value: Relation["nature"];
  onChange: (nature: Relation["nature"]) => unknown;
}

export function NatureControl(props: NatureControlProps): ReactElement {
  return (
    <Section title="Relationship">
      <SegmentedControl label="Relationship" options={NATURE_OPTIONS} {...props} />
    </Section>
  );
}
