import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow, RowGroup, ScrollScreen, StatusView } from "@/components/ui";
import type { PushMessage } from "@/domain/api/push";
import { useInboxMessages } from "@/hooks/use-favors";
import { formatDateTime } from "./favor-wording";
import { QueryStatusView, StaleDataNotice } from "./query-status";

function MessageList({ messages }: { messages: readonly PushMessage[] }): ReactElement {
  if (messages.length === 0) {
    return (
      <StatusView
        icon="notification"
        title="No updates yet"
        message="When something happens to a favor that you asked for or accepted, it is listed here."
      />
    );
  }
  return (
    <RowGroup>
      {messages.map(({ id, favorId, title, body, createdAt }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`${body}\n${formatDateTime(createdAt)}`}
          onPress={() => router.push(`/favor/${favorId}`)}
        />
      ))}
    </RowGroup>
  );
}

export function UpdatesScreen(): ReactElement {
  const query = useInboxMessages();
  return (
    <ScrollScreen title="Updates">
      {query.data ? (
        <>
          <StaleDataNotice query={query} />
          <MessageList messages={query.data} />
        </>
      ) : (
        <QueryStatusView query={query} loadingLabel="Loading your updates" />
      )}
    </ScrollScreen>
  );
}
