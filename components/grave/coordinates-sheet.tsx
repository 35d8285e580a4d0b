import { type ReactElement, useState } from "react";
import { Button, Sheet, TextField } from "@/components/ui";
import { type Coordinates, formatCoordinates, parseCoordinates } from "@/domain/geo";

interface CoordinatesSheetProps {
  initialPosition: Coordinates | null;
  onSubmit: (position: Coordinates) => void;
  onClose: () => void;
}

export function CoordinatesSheet({ initialPosition, onSubmit, onClose }: CoordinatesSheetProps): ReactElement {
  const [text, setText] = useState(initialPosition ? formatCoordinates(initialPosition) : "");
  const [error, setError] = useState<string>();

  function submitCoordinates(): void {
    const result = parseCoordinates(text);
    if ("error" in result) {
      setError(result.error);
    } else {
      onSubmit(result.position);
      onClose();
    }
  }

  return (
    <Sheet
      title="Enter coordinates"
      footer={<Button label="Move the pin" onPress={submitCoordinates} />}
      onClose={onClose}
    >
      <TextField
        label="Latitude and longitude"
        hint="Type them, or paste them or a link from a maps app."
        placeholder="48.8614, 2.3933"
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitCoordinates}
      />
    </Sheet>
  );
}
