import { router } from "expo-router";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PersonAvatar } from "@/components/person/person-avatar";
import { AppText, Button, Card, ChipScroller, Icon, PressTarget } from "@/components/ui";
import { formatLifespan } from "@/domain/life-date";
import { formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { useGraveSummary } from "@/hooks/use-grave-summary";
import { useKinshipLabel } from "@/hooks/use-kinship";
import { FamilyGravesButton } from "./family-graves-button";

/** Larger text would leave no room for the tree. The person's own screen has no such limit. */
const MAX_TEXT_SCALE = 1.4;

interface FocusPanelProps {
  person: Person;
  onOpenPerson: () => void;
  onAddRelative: () => void;
}

/** The centered person, and what can be done from them. */
export function FocusPanel({ person, onOpenPerson, onAddRelative }: FocusPanelProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const summary = useGraveSummary(person.graveId);
  // Finding the family's graves can visit hundreds of people, so it waits until the tree has re-centered.
  const deferredPersonId = useDeferredValue(person.id);
  const name = formatPersonName(person);
  const details = joinDetails(useKinshipLabel(person.id) ?? formatLifespan(person), summary?.cemetery?.name);
  return (
    <Card className="mx-4 border border-border px-4 pb-3" style={{ marginBottom: Math.max(bottom, 12) }}>
      <PressTarget aria-label={`Open ${name}`} className="flex-row items-center gap-3 py-3" onPress={onOpenPerson}>
        <PersonAvatar person={person} />
        <View className="flex-1">
          <AppText variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {name}
          </AppText>
          {details ? (
            <AppText variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {details}
            </AppText>
          ) : null}
        </View>
        <Icon name="chevronRight" size={18} color="muted" />
      </PressTarget>
      <ChipScroller>
        {summary && (
          <Button
            size="small"
            variant="tinted"
            icon="pin"
            label="Grave"
            onPress={() => router.push(`/grave/${summary.grave.id}`)}
          />
        )}
        <FamilyGravesButton personId={deferredPersonId} />
        <Button size="small" variant="tinted" icon="addPerson" label="Add relative" onPress={onAddRelative} />
      </ChipScroller>
    </Card>
  );
}
