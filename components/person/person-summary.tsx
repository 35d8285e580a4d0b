import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { formatLifespan } from "@/domain/life-date";
import { formatBirthName, formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { useKinshipLabel } from "@/hooks/use-kinship";
import { PersonPortrait } from "./person-avatar";

export function PersonSummary({ person }: { person: Person }): ReactElement {
  const kinshipLabel = useKinshipLabel(person.id);
  const details = joinDetails(formatLifespan(person), formatBirthName(person));
  return (
    <View className="items-center gap-1">
      <PersonPortrait person={person} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} className="mt-2 max-w-full text-center">
        {formatPersonName(person)}
      </AppText>
      {details ? (
        <AppText color="muted" className="text-center">
          {details}
        </AppText>
      ) : null}
      {kinshipLabel ? (
        <View className="mt-1.5 rounded-2xl bg-accent-soft px-3.5 py-1.5">
          <AppText variant="label" color="accent" className="text-center">
            {kinshipLabel}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}
