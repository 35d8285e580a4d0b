import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Button, Screen, StatusView } from "@/components/ui";

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => unknown;
}

/** A full-screen error. It uses no navigation state, so it can replace the navigator. */
export function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow py-12">
        <StatusView icon="warning" title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </StatusView>
      </ScrollView>
    </Screen>
  );
}
