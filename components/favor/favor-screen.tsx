import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Notice, ScrollScreen } from "@/components/ui";
import { useFavor } from "@/hooks/use-favors";
import { FavorActionButton, findAllowedAction } from "./favor-action-button";
import { FavorFallbackScreen } from "./favor-fallback-screen";
import { describeStatus, getFavorTitle, STATUS_TAGS } from "./favor-wording";
import { ProofSection } from "./proof-section";
import { StaleDataNotice } from "./query-status";
import { RequestSection } from "./request-section";
import { SiteSection } from "./site-section";

export function FavorScreen({ favorId }: { favorId: string }): ReactElement {
  const query = useFavor(favorId);
  const favor = query.data;
  if (!favor) {
    return <FavorFallbackScreen query={query} />;
  }
  const { status, grave } = favor;
  const submittedProof = status === "accepted" ? null : favor.proof;
  const primaryAction = findAllowedAction(favor, ["accept", "submit", "confirm"]);
  const secondaryAction = findAllowedAction(favor, ["release", "report", "cancel"]);
  const secondaryButton = secondaryAction && <FavorActionButton favorId={favorId} action={secondaryAction} />;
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
      {submittedProof ? (
        <>
          <ProofSection favorId={favorId} proof={submittedProof} />
          {secondaryButton}
          <RequestSection favor={favor} />
        </>
      ) : (
        <>
          <RequestSection favor={favor} />
          <SiteSection favor={favor} />
          {secondaryButton}
        </>
      )}
    </ScrollScreen>
  );
}
