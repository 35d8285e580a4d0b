import { type ReactElement, useState } from "react";
import { formatCoordinates, offsetPosition, parseCoordinates } from "@/domain/geo";
import type { DevControls } from "../dev-controls";
import { useSimulator, walkToPosition } from "../simulator";
import { FavorFieldset } from "./favor-fieldset";
import { ActionButton, CheckboxField, RangeField, SelectField } from "./panel-fields";

const STEP_OFFSETS_M = { North: [0, 10], East: [10, 0], South: [0, -10], West: [-10, 0] };

interface PanelProps {
  controls: DevControls;
}

function PositionFieldset({ controls: { updateSimulator, walkToNextGrave } }: PanelProps): ReactElement {
  const state = useSimulator();
  const [coordinatesText, setCoordinatesText] = useState("");

  async function jumpToCoordinates(): Promise<void> {
    const result = parseCoordinates(coordinatesText);
    if ("error" in result) {
      throw new Error(result.error);
    }
    updateSimulator({ position: result.position });
    setCoordinatesText("");
  }

  return (
    <fieldset>
      <legend>Position</legend>
      <ActionButton label="Walk to the next grave" onPress={walkToNextGrave} />
      <div className="row">
        Walk 10 m
        {Object.entries(STEP_OFFSETS_M).map(([direction, [eastM, northM]]) => (
          <button
            key={direction}
            type="button"
            onClick={() => walkToPosition(offsetPosition(state.position, eastM, northM))}
          >
            {direction}
          </button>
        ))}
      </div>
      <div className="row">
        <input
          type="text"
          aria-label="Coordinates"
          placeholder={formatCoordinates(state.position)}
          value={coordinatesText}
          onChange={({ target }) => setCoordinatesText(target.value)}
        />
        <ActionButton label="Jump" onPress={jumpToCoordinates} />
      </div>
      <RangeField
        label={`Accuracy ${state.accuracyM} m`}
        min={2}
        max={100}
        value={state.accuracyM}
        onChange={(accuracyM) => updateSimulator({ accuracyM })}
      />
      <RangeField
        label={`Heading ${state.headingDegrees}°`}
        min={0}
        max={359}
        value={state.headingDegrees}
        onChange={(headingDegrees) => updateSimulator({ headingDegrees })}
      />
      <CheckboxField
        label="Has a compass"
        value={state.hasCompass}
        onChange={(hasCompass) => updateSimulator({ hasCompass })}
      />
      <SelectField
        label="GPS"
        value={state.positionSource}
        options={{ simulated: "Simulated", browser: "This browser's", none: "No signal" }}
        onChange={(positionSource) => updateSimulator({ positionSource })}
      />
    </fieldset>
  );
}

function PhoneFieldset({ controls: { updateSimulator } }: PanelProps): ReactElement {
  const state = useSimulator();
  return (
    <fieldset>
      <legend>Phone</legend>
      <SelectField
        label="Location access"
        value={state.locationPermission}
        options={{ precise: "Precise", approximate: "Approximate", denied: "Denied" }}
        onChange={(locationPermission) => updateSimulator({ locationPermission })}
      />
      <SelectField
        label="Photo access"
        value={state.libraryPermission}
        options={{ all: "All photos", limited: "Limited", denied: "Denied" }}
        onChange={(libraryPermission) => updateSimulator({ libraryPermission })}
      />
      <SelectField
        label="Camera"
        value={state.cameraSource}
        options={{ sample: "Drawn headstone", library: "Last added photo", webcam: "Webcam", denied: "Denied" }}
        onChange={(cameraSource) => updateSimulator({ cameraSource })}
      />
      <RangeField
        label={`Text size ${Math.round(state.textScale * 100)}%`}
        min={1}
        max={2}
        step={0.1}
        value={state.textScale}
        onChange={(textScale) => updateSimulator({ textScale })}
      />
      <CheckboxField
        label="Airplane mode"
        value={state.isOffline}
        onChange={(isOffline) => updateSimulator({ isOffline })}
      />
      <CheckboxField
        label="Storage full"
        value={state.isStorageFull}
        onChange={(isStorageFull) => updateSimulator({ isStorageFull })}
      />
    </fieldset>
  );
}

export function ControlPanel({ controls }: PanelProps): ReactElement {
  return (
    <>
      <h1>Simulated phone</h1>
      <PositionFieldset controls={controls} />
      <PhoneFieldset controls={controls} />
      <fieldset>
        <legend>Data</legend>
        <ActionButton label="Load the sample family" onPress={controls.loadSampleFamily} />
        <ActionButton label="Add sample photos to the library" onPress={controls.addSampleLibraryPhotos} />
        <label>
          Add photos
          <input
            type="file"
            accept="image/*,.heic"
            multiple
            onChange={({ target }) => controls.addLibraryFiles(Array.from(target.files ?? []))}
          />
        </label>
      </fieldset>
      <FavorFieldset controls={controls} />
    </>
  );
}
