import type { ReactElement } from "react";
import { AppText, Button, Card, ListRow, LoadingView, Notice, RowGroup, Sheet } from "@/components/ui";
import type { ShareLink } from "@/domain/api/share";
import type { Grave } from "@/domain/records";
import { useDevices } from "@/hooks/use-app-services";
import { useIsOnline } from "@/hooks/use-app-status";
import { getErrorMessage } from "@/hooks/use-async-action";
import { useShareLink } from "@/hooks/use-share-link";
import { OFFLINE_MESSAGE } from "@/services/api/api-error";
import { requestConfirmation } from "@/store/dialog-store";
import { showSnackbar } from "@/store/snackbar-store";

function LinkDetails({ link }: { link: ShareLink | null }): ReactElement {
  return (
    <>
      {link ? (
        <Card aria-live="polite" className="gap-0.5 bg-success-soft p-3.5">
          <AppText variant="headline">This grave is shared</AppText>
          <AppText selectable variant="detail">
            {link.url}
          </AppText>
        </Card>
      ) : (
        <AppText color="muted" className="px-1">
          A link opens in any browser, without the app.
        </AppText>
      )}
      <RowGroup>
        <ListRow
          icon="link"
          title="Anyone with the link sees"
          subtitle="Photos, names, dates, the cemetery and the pin"
        />
        <ListRow
          icon="lock"
          title="Kept private"
          subtitle="Your account, notes, relatives and the dates of anyone who may be alive"
        />
      </RowGroup>
    </>
  );
}

export function ShareGraveSheet({ grave, onClose }: { grave: Grave; onClose: () => void }): ReactElement {
  const { sharing } = useDevices();
  const isOnline = useIsOnline();
  const { link, loadError, reloadLink, publishGrave, revokeLink } = useShareLink(grave.id);

  async function sendLink(): Promise<void> {
    const { url } = await publishGrave();
    await sharing.shareLink(url);
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Revoke this link?",
      message: "It stops working for everyone who has it. You can create a new link later.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeLink();
      onClose();
      showSnackbar("Link revoked");
    }
  }

  function renderContent(): ReactElement {
    if (!isOnline) {
      return <Notice icon="offline" title={OFFLINE_MESSAGE} message="Connect to create, send or revoke a link." />;
    }
    if (link !== undefined) {
      return <LinkDetails link={link} />;
    }
    if (loadError) {
      return (
        <Notice
          tone="warning"
          title="Sharing is unavailable"
          message={getErrorMessage(loadError)}
          action={{ label: "Try again", onPress: reloadLink }}
        />
      );
    }
    return <LoadingView label="Checking for a link" />;
  }

  // One button creates and then sends, so the second tap of a double tap does not land on a new one.
  const actions = (
    <>
      {link && <Button label="Revoke link" icon="unlink" variant="destructive" onPress={confirmRevocation} />}
      <Button
        label={link ? "Send link" : "Create link"}
        icon={link ? "share" : "link"}
        onPress={link ? sendLink : publishGrave}
      />
    </>
  );

  return (
    <Sheet title="Share this grave" onClose={onClose} footer={isOnline && link !== undefined && actions}>
      {renderContent()}
    </Sheet>
  );
}
