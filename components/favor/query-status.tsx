import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, LoadingView, Notice, StatusView } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-app-status";
import { getErrorMessage } from "@/hooks/use-async-action";
import { hasErrorCode, OFFLINE_MESSAGE } from "@/services/api/api-error";
import { SaveAccountView } from "./save-account-view";

/** Takes the place of a query's content while it has no data. */
export function QueryStatusView({
  query,
  loadingLabel,
}: {
  query: UseQueryResult;
  loadingLabel: string;
}): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <StatusView icon="offline" title={OFFLINE_MESSAGE} message="Favors appear here as soon as you reconnect." />;
  }
  if (!query.error) {
    return <LoadingView label={loadingLabel} />;
  }
  if (hasErrorCode(query.error, "account_required")) {
    return <SaveAccountView />;
  }
  return (
    <StatusView icon="warning" title="This could not be loaded" message={getErrorMessage(query.error)}>
      {hasErrorCode(query.error, "session_ended") ? (
        <Button label="Sign in" onPress={() => router.push("/sign-in")} />
      ) : (
        <Button label="Try again" onPress={() => query.refetch()} />
      )}
    </StatusView>
  );
}

/** Renders nothing while online. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Notice tone="warning" icon="offline" title={OFFLINE_MESSAGE} message={message} />;
}

/** Goes above content from an earlier fetch that could not be refreshed. */
export function StaleDataNotice({ query }: { query: UseQueryResult }): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline || !query.error) {
    return <OfflineNotice message="This may be out of date. Favors need a connection." />;
  }
  return (
    <Notice
      tone="warning"
      title="This may be out of date"
      message={getErrorMessage(query.error)}
      action={{ label: "Try again", onPress: () => query.refetch() }}
    />
  );
}
