import type { ReactElement } from "react";
import { Button } from "@/components/ui";
import { formatDistance, getDistanceM, type PositionFix } from "@/domain/geo";
import { MAX_GOOD_ACCURACY_M } from "@/domain/grave/pin-refinement";
import type { Grave } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import { useDatabase } from "@/hooks/use-records";
import { requestConfirmation } from "@/store/dialog-store";
import { showSnackbar } from "@/store/snackbar-store";

export function MovePinButton({ grave, fix }: { grave: Grave; fix: PositionFix }): ReactElement {
  const database = useDatabase();

  async function savePin({ lat, lng, accuracyM }: Pick<Grave, "lat" | "lng" | "accuracyM">): Promise<void> {
    const storedGrave = database.records.getState().graves.get(grave.id);
    if (!storedGrave) {
      throw new UserFacingError("This grave has been deleted.");
    }
    await database.commit({ save: { graves: [{ ...storedGrave, lat, lng, accuracyM }] } });
  }

  async function movePin(): Promise<void> {
    const accuracy = formatDistance(fix.accuracyM);
    if (fix.accuracyM > MAX_GOOD_ACCURACY_M) {
      throw new UserFacingError(
        `GPS is only within ${accuracy} here. Wait for a better signal, or edit the grave and drag its pin.`,
      );
    }
    const isConfirmed = await requestConfirmation({
      title: "Move the pin to where you stand?",
      message: `The pin moves ${formatDistance(getDistanceM(grave, fix))}. GPS is within ${accuracy}.`,
      confirmLabel: "Move pin",
    });
    if (isConfirmed) {
      await savePin(fix);
      showSnackbar("Pin moved", { label: "Undo", onPress: () => savePin(grave) });
    }
  }

  return <Button label="Move pin here" variant="plain" size="small" onPress={movePin} />;
}
