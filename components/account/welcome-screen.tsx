import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import appIcon from "@/assets/icon.png";
import { AppText, Button, ListRow, RowGroup, Screen, ScreenFooter } from "@/components/ui";
import { useAppServices } from "@/hooks/use-app-services";

export function WelcomeScreen(): ReactElement {
  const { accounts } = useAppServices();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        tabIndex={0}
        style={{ marginTop: top }}
        contentContainerClassName="grow justify-center gap-7 px-4 py-6"
      >
        <View className="items-center gap-2">
          <Image source={appIcon} accessibilityLabel="" style={{ width: 96, height: 96, borderRadius: 24 }} />
          <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4} className="mt-2">
            Candlewalk
          </AppText>
          <AppText color="muted" className="max-w-80 text-center">
            Know where your family rests, and find your way back to each of them.
          </AppText>
        </View>
        <RowGroup>
          <ListRow
            icon="pin"
            title="Your location"
            subtitle="Pins a grave where you stand and guides you back to it. Used only while the app is open."
          />
          <ListRow
            icon="camera"
            title="Your photos"
            subtitle="Show each headstone. Only the photos you choose are kept, and names are read on your phone."
          />
          <ListRow icon="offline" title="No signal needed" subtitle="Graves, people and routes work offline." />
        </RowGroup>
      </ScrollView>
      <ScreenFooter>
        <Button label="Continue as guest" onPress={accounts.continueAsGuest} />
        <Button label="Sign in" variant="secondary" onPress={() => router.push("/sign-in")} />
      </ScreenFooter>
    </Screen>
  );
}
