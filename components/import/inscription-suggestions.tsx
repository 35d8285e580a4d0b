import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Spinner } from "@/components/ui";
import type { Draft, Person } from "@/domain/records";
import { usePhotoInscription } from "@/hooks/use-photo-inscription";
import { SuggestionList } from "./suggestion-list";

interface InscriptionSuggestionsProps {
  photoIds: readonly string[];
  people: readonly Draft<Person>[];
  onAddPerson: (person: Draft<Person>) => void;
}

/** Reads the stored photos of a grave and offers the people on its headstone who are not in `people`. */
export function InscriptionSuggestions({ photoIds, ...listProps }: InscriptionSuggestionsProps): ReactElement | null {
  const { inscription, isReading } = usePhotoInscription(photoIds);
  if (inscription.names.length > 0) {
    return <SuggestionList inscription={inscription} {...listProps} />;
  }
  return isReading ? (
    <View role="status" className="flex-row items-center gap-2 px-1">
      <Spinner />
      <AppText variant="detail" color="muted">
        Reading the headstone
      </AppText>
    </View>
  ) : null;
}
