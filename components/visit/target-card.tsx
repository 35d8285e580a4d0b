import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { PhotoImage } from "@/components/photo/photo-image";
import { Button, Card, ListRow } from "@/components/ui";
import { isWithinWalkingRange } from "@/domain/guidance";
import type { Grave } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import type { Arrival } from "@/hooks/use-arrival";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import { useGraveKinship } from "@/hooks/use-kinship";
import { MovePinButton } from "./move-pin-button";

interface TargetCardProps {
  grave: Grave;
  arrival: Arrival;
  /** Further buttons for the row under the card. */
  children?: ReactNode;
}

/** Identifies the grave over the last meters, and offers corrections for when the GPS or the pin is wrong. */
export function TargetCard({ grave, arrival, children }: TargetCardProps): ReactElement {
  const getSummary = useGraveSummarizer();
  const { title, lifespan, people, photos } = getSummary(grave);
  const { fix } = arrival.position;
  const kinship = useGraveKinship(people);
  const lines = [joinDetails(kinship, lifespan), grave.plotNote];
  return (
    <View>
      <Card>
        <ListRow
          title={title}
          subtitle={lines.filter(Boolean).join("\n")}
          leading={<PhotoImage photoId={photos[0]?.id} className="size-21 rounded-lg" />}
          onPress={() => router.push(`/grave/${grave.id}`)}
        />
      </Card>
      <View className="flex-row flex-wrap justify-center">
        {!arrival.isInRange && (
          <Button label="I am at the grave" variant="plain" size="small" onPress={arrival.markArrived} />
        )}
        {fix && isWithinWalkingRange(fix, grave) && <MovePinButton grave={grave} fix={fix} />}
        {children}
      </View>
    </View>
  );
}
