import { router } from "expo-router";
import type { ReactElement } from "react";
import { FailureScreen } from "@/components/shell/failure-screen";

export default function NotFoundRoute(): ReactElement {
  return (
    <FailureScreen
      title="This link does not open"
      message="Part of it may be missing. Ask the sender for the link again."
      actionLabel="Go to your graves"
      onAction={() => router.replace("/")}
    />
  );
}
