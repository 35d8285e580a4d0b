import type { ReactElement } from "react";
import { AppText, Card, Notice, Section } from "@/components/ui";
import type { Proof } from "@/domain/api/favors";
import { FavorGallery } from "./favor-photo";

export function ProofSection({ favorId, proof }: { favorId: string; proof: Proof }): ReactElement {
  return (
    <Section title="Proof">
      {proof.photoIds.length > 0 ? (
        <FavorGallery favorId={favorId} photoIds={proof.photoIds} />
      ) : (
        <Notice title="The photos are gone" message="They were removed when the helper deleted their account." />
      )}
      {proof.note ? (
        <Card className="p-3.5">
          <AppText>{proof.note}</AppText>
        </Card>
      ) : null}
    </Section>
  );
}
