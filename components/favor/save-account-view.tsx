import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, StatusView } from "@/components/ui";

/** Shown to a guest in place of every favor screen. */
export function SaveAccountView(): ReactElement {
  return (
    <StatusView
      icon="candle"
      title="Save your account to use favors"
      message="When you cannot visit, someone at the cemetery can light a candle and send you a photo. You can do the same for them."
    >
      <Button label="Save account" onPress={() => router.push("/sign-in")} />
    </StatusView>
  );
}
