import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Chip, FormTextField } from "@/components/ui";
import { suggestPlaces } from "@/domain/person-places";
import { usePeopleDirectory } from "@/hooks/use-people-directory";
import type { PersonFormControl } from "@/hooks/use-person-form";

const LABELS = { birthPlace: "Place of birth", deathPlace: "Place of death", burialPlace: "Place of burial" };

interface PlaceFieldProps {
  control: PersonFormControl;
  name: keyof typeof LABELS;
}

/** A text field that completes from the places already recorded. */
export function PlaceField({ control, name }: PlaceFieldProps): ReactElement {
  const {
    field: { onChange },
  } = useController({ control, name });
  const directory = usePeopleDirectory();
  const [suggestions, setSuggestions] = useState<string[]>([]);

  function acceptSuggestion(place: string): void {
    onChange(place);
    setSuggestions([]);
  }

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name={name}
        label={LABELS[name]}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(text) => setSuggestions(suggestPlaces(text, directory.search))}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((place) => (
            <Chip key={place} label={place} icon="pin" onPress={() => acceptSuggestion(place)} />
          ))}
        </View>
      )}
    </View>
  );
}
