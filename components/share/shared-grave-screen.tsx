import type { ReactElement } from "react";
import { Button, LoadingView, ScrollScreen, StatusView } from "@/components/ui";
import { NOT_SHARED_NOTICE } from "@/domain/api/share";
import { useIsOnline } from "@/hooks/use-app-status";
import { getErrorMessage } from "@/hooks/use-async-action";
import { useSharedGrave } from "@/hooks/use-shared-grave";
import { OFFLINE_MESSAGE } from "@/services/api/api-error";
import { openMapsApp } from "@/services/maps-app";
import { navigateBack } from "@/utils/navigation";
import { SharedGraveDetails } from "./shared-grave-details";

/** Shows the grave behind a share link, read-only. It works without an account. */
export function SharedGraveScreen({ token }: { token: string }): ReactElement {
  const { data: grave, error, refetch } = useSharedGrave(token);
  const isOnline = useIsOnline();

  function renderContent(): ReactElement {
    if (grave) {
      return <SharedGraveDetails token={token} grave={grave} />;
    }
    if (grave === null) {
      return (
        <StatusView icon="unlink" {...NOT_SHARED_NOTICE}>
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </StatusView>
      );
    }
    if (!isOnline) {
      return <StatusView icon="offline" title={OFFLINE_MESSAGE} message="This grave opens as soon as you reconnect." />;
    }
    if (error) {
      return (
        <StatusView icon="warning" title="This grave could not be loaded" message={getErrorMessage(error)}>
          <Button label="Try again" onPress={() => refetch()} />
        </StatusView>
      );
    }
    return <LoadingView label="Opening the shared grave" />;
  }

  return (
    <ScrollScreen
      title="Shared grave"
      footer={grave && <Button label="Open in Maps" icon="openExternal" onPress={() => openMapsApp(grave.position)} />}
    >
      {renderContent()}
    </ScrollScreen>
  );
}
