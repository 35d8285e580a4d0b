import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { StatusView, TabHeader } from "@/components/ui";
import { useIsGuest } from "@/hooks/use-account";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";

type StatusContent = ComponentProps<typeof StatusView>;

function describeFirstSync(error: unknown): StatusContent {
  return error
    ? {
        icon: "warning",
        title: "Your records have not arrived yet",
        message: "Settings shows why this phone could not sync.",
      }
    : { icon: "sync", title: "Getting your records", message: "What you saved on your account will appear here." };
}

/** A tab without records. Before a saved account's first sync, it does not claim that there are none. */
export function EmptyTabView({ tabTitle, ...emptyContent }: StatusContent & { tabTitle: string }): ReactElement {
  const isGuest = useIsGuest();
  const { isFirstSyncPending, error } = useSyncStatus();
  const paddingBottom = useTabBarInset();
  const content = isFirstSyncPending && !isGuest ? describeFirstSync(error) : emptyContent;
  return (
    <>
      <TabHeader title={tabTitle} />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
        <StatusView {...content}>{emptyContent.children}</StatusView>
      </ScrollView>
    </>
  );
}
