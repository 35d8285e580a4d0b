import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { ListRow, Notice, RowGroup, Section, Spinner } from "@/components/ui";
import { formatCount } from "@/domain/text";
import { useOpenAccount, useSession } from "@/hooks/use-account";
import { useIsOnline } from "@/hooks/use-app-status";
import { getErrorMessage } from "@/hooks/use-async-action";
import { useSyncBacklog, useSyncStatus } from "@/hooks/use-sync-status";
import { REPAIR_NOTICE } from "@/services/accounts/repair-notice";
import { OFFLINE_MESSAGE } from "@/services/api/api-error";
import { formatBacklog } from "./format-backlog";

function BacklogRow(): ReactElement {
  const { syncedAtMs } = useSyncStatus();
  const backlogText = formatBacklog(useSyncBacklog());
  if (backlogText) {
    return <ListRow icon="clock" title="Waiting to sync" subtitle={backlogText} />;
  }
  const subtitle = syncedAtMs ? `Last synced ${format(syncedAtMs, "d MMM 'at' HH:mm")}` : undefined;
  return <ListRow icon="checked" title="Nothing waiting to sync" subtitle={subtitle} />;
}

export function SyncSection(): ReactElement {
  const { database, sync } = useOpenAccount();
  const { hasEnded } = useSession();
  const { isSyncing, error, refusalMessages } = useSyncStatus();
  const { failedPhotoCount } = useSyncBacklog();
  const isOnline = useIsOnline();
  const canSync = isOnline && !hasEnded;

  return (
    <Section title="Sync">
      {database.wasRepaired && <Notice tone="warning" {...REPAIR_NOTICE} />}
      {!isOnline && (
        <Notice
          icon="offline"
          title={OFFLINE_MESSAGE}
          message="Changes are kept on this phone and sync when you reconnect."
        />
      )}
      {canSync && error !== null && (
        <Notice
          title="The last sync did not finish"
          message={`${getErrorMessage(error)} Your changes are kept on this phone.`}
        />
      )}
      {refusalMessages.length > 0 && (
        <Notice
          tone="danger"
          title={`The server did not accept ${formatCount(refusalMessages.length, "change")}`}
          message={`${refusalMessages[0]} Everything else syncs as usual.`}
        />
      )}
      {failedPhotoCount > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(failedPhotoCount, "photo")} could not be uploaded`}
          message="A photo stays on this phone until it is uploaded."
          action={{ label: "Try again", onPress: sync.syncNow }}
        />
      )}
      <RowGroup>
        <BacklogRow />
        {canSync && (
          <ListRow
            icon="sync"
            title="Sync now"
            titleColor="accent"
            trailing={isSyncing && <Spinner color="muted" />}
            hasChevron={false}
            onPress={sync.syncNow}
          />
        )}
      </RowGroup>
    </Section>
  );
}
