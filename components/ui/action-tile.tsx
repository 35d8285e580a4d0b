import type { ReactElement } from "react";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";
import { PressTarget } from "./press-target";

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** A secondary action on a detail screen. Put several in a `flex-row flex-wrap gap-2` view. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <PressTarget
      className="min-h-16 min-w-[30%] grow items-center justify-center gap-1 rounded-xl bg-card px-1 py-2"
      onPress={onPress}
    >
      <Icon name={icon} color="accent" />
      <AppText variant="footnote" className="text-center font-semibold">
        {label}
      </AppText>
    </PressTarget>
  );
}
