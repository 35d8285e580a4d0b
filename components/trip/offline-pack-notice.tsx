import type { ReactElement } from "react";
import { Notice, type IconName, type Tone } from "@/components/ui";
import type { Cemetery } from "@/domain/records";
import { type OfflinePackStatus, useOfflinePack } from "@/hooks/use-offline-packs";

const WITHOUT_TILES = "The route and the compass work without it.";

const NOTICES: Record<OfflinePackStatus, { title: string; message?: string; tone?: Tone; icon?: IconName }> = {
  ready: { title: "Offline map ready", tone: "success" },
  downloading: { title: "Downloading the offline map", icon: "sync" },
  offline: {
    title: "Offline map not downloaded yet",
    message: `It downloads when you are next online. ${WITHOUT_TILES}`,
    icon: "offline",
  },
  failed: { title: "The offline map could not be downloaded", message: WITHOUT_TILES, tone: "warning" },
};

export function OfflinePackNotice({ cemetery }: { cemetery: Cemetery }): ReactElement | null {
  const { status, retryDownload } = useOfflinePack(cemetery);
  const action = status === "failed" ? { label: "Try again", onPress: retryDownload } : undefined;
  return status ? <Notice {...NOTICES[status]} action={action} /> : null;
}
