import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Screen, TabHeader } from "@/components/ui";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { AccountActions } from "./account-actions";
import { AccountSection } from "./account-section";
import { NotificationSection } from "./notification-section";
import { SyncSection } from "./sync-section";

export function SettingsScreen(): ReactElement {
  const paddingBottom = useTabBarInset();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView>
        <View className="gap-5 px-4" style={{ paddingBottom }}>
          <AccountSection />
          <SyncSection />
          <NotificationSection />
          <AccountActions />
        </View>
      </ScrollView>
    </Screen>
  );
}
