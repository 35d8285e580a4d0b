import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { PersonPicker } from "@/components/person/person-picker";
import { AppText, Icon, IconButton, PressTarget } from "@/components/ui";
import type { Person } from "@/domain/records";
import { useSelfPerson, useSetSelfPerson } from "@/hooks/use-kinship";
import { useTreePreferences } from "@/store/tree-preferences";

/** Offers to set "This is me" for as long as no one is. */
export function SelfPrompt({ onPicked }: { onPicked: (personId: string) => void }): ReactElement | null {
  const selfPerson = useSelfPerson();
  const setSelfPerson = useSetSelfPerson();
  const isDismissed = useTreePreferences((preferences) => preferences.isSelfPromptDismissed);
  const [isPicking, setIsPicking] = useState(false);

  async function saveSelf(person: Person): Promise<void> {
    await setSelfPerson(person.id);
    setIsPicking(false);
    onPicked(person.id);
  }

  if (selfPerson || isDismissed) {
    return null;
  }
  return (
    <View className="mx-4 mt-2 flex-row items-center rounded-xl bg-accent-soft">
      <PressTarget className="min-h-11 flex-1 flex-row items-center gap-2 pl-3" onPress={() => setIsPicking(true)}>
        <Icon name="person" size={20} color="accent" />
        <AppText variant="label" color="accent" maxFontSizeMultiplier={1.4} className="flex-1">
          Choose who you are
        </AppText>
      </PressTarget>
      <IconButton
        icon="close"
        label="Not now"
        variant="plain"
        onPress={() => useTreePreferences.setState({ isSelfPromptDismissed: true })}
      />
      {isPicking && <PersonPicker title="Which one is you?" onPick={saveSelf} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
