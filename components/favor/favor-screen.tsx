import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Card, ListRow, Notice, ScrollScreen, Section } from "@/components/ui";
import { useFavor } from "@/hooks/use-favors";
import { FavorActionButton, findAllowedAction } from "./favor-action-button";
import { FavorFallbackScreen } from "./favor-fallback-screen";
import { FavorGallery } from "./favor-photo";
import { describeStatus, getFavorTitle, STATUS_TAGS } from "./favor-wording";
import { ProofSection } from "./proof-section";
import { StaleDataNotice } from "./query-status";
import { RequestCard } from "./request-card";

export function FavorScreen({ favorId }: { favorId: string }): ReactElement {
  const query = useFavor(favorId);
  const favor = query.data;
  if (!favor) {
    return <FavorFallbackScreen query={query} />;
  }
  const { role, status, grave, site } = favor;
  const submittedProof = status === "accepted" ? null : favor.proof;
  const primaryAction = findAllowedAction(favor, ["accept", "submit", "confirm"]);
  const secondaryAction = findAllowedAction(favor, ["release", "report", "cancel"]);
  const { label, tone } = STATUS_TAGS[status];

  return (
    <ScrollScreen
      title="Favor"
      footer={primaryAction && <FavorActionButton favorId={favorId} action={primaryAction} />}
    >
      <StaleDataNotice query={query} />
      <View>
        <AppText role="heading" variant="title">
          {getFavorTitle(favor)}
        </AppText>
        {grave?.cemeteryName ? <AppText color="muted">{grave.cemeteryName}</AppText> : null}
      </View>
      <Notice tone={tone} icon={favor.dueAt ? "clock" : undefined} title={label} message={describeStatus(favor)} />
      {submittedProof && <ProofSection favorId={favorId} proof={submittedProof} />}
      {!submittedProof && site?.photoId ? <FavorGallery favorId={favorId} photoIds={[site.photoId]} /> : null}
      {!submittedProof && site && role !== "requester" && (
        <Card>
          <ListRow
            icon="navigate"
            title="Walk to the grave"
            subtitle={site.plotNote ?? "Follow the map and the compass to its pin"}
            onPress={() => router.push(`/favor/${favorId}/walk`)}
          />
        </Card>
      )}
      <Section title="Request">
        <RequestCard favor={favor} />
      </Section>
      {secondaryAction && <FavorActionButton favorId={favorId} action={secondaryAction} />}
    </ScrollScreen>
  );
}
