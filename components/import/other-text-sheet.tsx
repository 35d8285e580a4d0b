import { uniq } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button, Chip, Section, Sheet } from "@/components/ui";
import { type Inscription, splitName } from "@/domain/inscription";
import type { Draft, Person } from "@/domain/records";
import { createId } from "@/services/create-id";

interface ChoiceGroupProps {
  title: string;
  options: readonly string[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function ChoiceGroup({ title, options, value, onChange }: ChoiceGroupProps): ReactElement | null {
  return options.length === 0 ? null : (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </View>
    </Section>
  );
}

interface OtherTextSheetProps {
  inscription: Inscription;
  onAddPerson: (person: Draft<Person>) => void;
  onClose: () => void;
}

/** Builds a person from any name and years on the stone, for when they were not paired correctly. */
export function OtherTextSheet({ inscription, onAddPerson, onClose }: OtherTextSheetProps): ReactElement {
  const [name, setName] = useState<string>();
  const [familyName, setFamilyName] = useState<string>();
  const [birthDate, setBirthDate] = useState<string>();
  const [deathDate, setDeathDate] = useState<string>();
  const personName = splitName(name ?? "");
  const otherNames = inscription.names.filter((option) => option !== name).map(splitName);
  const familyNames = uniq(otherNames.map((other) => other.familyName || other.givenName));
  const years = inscription.years.map(String);
  const birthYears = years.filter((year) => !deathDate || year <= deathDate);
  const deathYears = years.filter((year) => !birthDate || year >= birthDate);

  function addPerson(): void {
    onAddPerson({
      id: createId(),
      givenName: personName.givenName,
      familyName: personName.familyName || (familyName ?? ""),
      birthDate,
      deathDate,
    });
    onClose();
  }

  return (
    <Sheet
      title="Names and years"
      footer={<Button label="Add person" disabled={!name} onPress={addPerson} />}
      onClose={onClose}
    >
      <ChoiceGroup title="Name" options={inscription.names} value={name} onChange={setName} />
      {name && !personName.familyName ? (
        <ChoiceGroup title="Family name" options={familyNames} value={familyName} onChange={setFamilyName} />
      ) : null}
      <ChoiceGroup title="Born" options={birthYears} value={birthDate} onChange={setBirthDate} />
      <ChoiceGroup title="Died" options={deathYears} value={deathDate} onChange={setDeathDate} />
    </Sheet>
  );
}
