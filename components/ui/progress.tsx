import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { type ColorToken, useColorToken } from "@/hooks/use-color-token";
import { AppText } from "./app-text";

export function Spinner({ color = "accent" }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden color={useColorToken(color)} />;
}

export function LoadingView({ label }: { label: string }): ReactElement {
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-8">
      <Spinner />
      <AppText variant="detail" color="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <AppText variant="detail" color="muted">
        {label}
      </AppText>
      <View className="h-1.5 overflow-hidden rounded-full bg-fill">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
