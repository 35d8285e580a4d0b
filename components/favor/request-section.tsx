import type { ReactElement } from "react";
import { AppText, ListRow, RowGroup, Section } from "@/components/ui";
import type { Favor } from "@/domain/api/favors";
import { formatDateTime, TYPE_LABELS } from "./favor-wording";

export function RequestSection({ favor }: { favor: Favor }): ReactElement {
  const { type, deadline, message, role, otherPartyName } = favor;
  return (
    <Section title="Request">
      <RowGroup>
        <ListRow
          icon={type === "photo" ? "camera" : "candle"}
          title={TYPE_LABELS[type]}
          subtitle={`By ${formatDateTime(deadline)}`}
        />
        {message ? <AppText className="p-3.5">{message}</AppText> : null}
        {otherPartyName ? (
          <ListRow
            icon="person"
            title={otherPartyName}
            subtitle={role === "helper" ? "Asked for this" : "Your helper"}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
