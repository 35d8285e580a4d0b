import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, RowGroup, Section } from "@/components/ui";
import { formatAgeAtDeath, formatLifeDate, getBirthDate, getDeathDate } from "@/domain/life-date";
import type { Person } from "@/domain/records";

export function LifeSection({ person }: { person: Person }): ReactElement | null {
  const age = formatAgeAtDeath(person);
  const events = [
    { label: "Born", date: getBirthDate(person), place: person.birthPlace },
    { label: age ? `Died aged ${age}` : "Died", date: getDeathDate(person), place: person.deathPlace },
  ].filter(({ date, place }) => date || place);
  if (events.length === 0) {
    return null;
  }
  return (
    <Section title="Life">
      <RowGroup>
        {events.map(({ label, date, place }) => (
          <View key={label} accessible className="px-3.5 py-2.5">
            <AppText variant="footnote" color="muted">
              {label}
            </AppText>
            {date && <AppText variant="headline">{upperFirst(formatLifeDate(date))}</AppText>}
            {place ? <AppText variant={date ? "detail" : "headline"}>{place}</AppText> : null}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
