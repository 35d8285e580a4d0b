import type { ReactElement } from "react";
import { Icon, PressTarget } from "@/components/ui";
import type { RelativeRole } from "@/domain/family";
import { CardText } from "./card-text";

export function SlotCard({
  role,
  onPress,
}: {
  role: RelativeRole;
  onPress: (role: RelativeRole) => void;
}): ReactElement {
  return (
    <PressTarget
      className="flex-1 items-center justify-center gap-0.5 rounded-xl border border-dashed border-muted/60"
      onPress={() => onPress(role)}
    >
      <Icon name="add" size={20} color="muted" />
      <CardText color="muted" className="font-semibold">{`Add ${role}`}</CardText>
    </PressTarget>
  );
}
