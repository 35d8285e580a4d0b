import type { ReactElement } from "react";
import type { FavorControls } from "../favor-controls";
import { ActionButton } from "./panel-fields";

export function FavorFieldset({ controls }: { controls: FavorControls }): ReactElement {
  return (
    <fieldset>
      <legend>Both sides of a favor</legend>
      <ActionButton label="Request a sample favor as the keeper" onPress={controls.requestFavorAsKeeper} />
      <ActionButton label="Sign in as the helper" onPress={() => controls.signInAs("helper")} />
      <ActionButton label="Walk to the accepted favor" onPress={controls.walkToAcceptedFavor} />
      <ActionButton label="Sign in as the keeper" onPress={() => controls.signInAs("keeper")} />
    </fieldset>
  );
}
