import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { Point } from "@/domain/family/tree-layout";
import { formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { useTable } from "./use-records";

export interface TreeFocus {
  person: Person;
  previousPerson: Person | undefined;
  /** Where the layout's origin is drawn. It follows the focus, so a tapped card stays put while the tree re-forms. */
  origin: Point;
  /** `position` is the center of the person's card in the current layout. */
  pushFocus(personId: string, position: Point): void;
  popFocus(position: Point): void;
}

/** The history of centered people, without those who were deleted. Returns `null` when no one is left. */
export function useTreeFocus(initialPersonId: string): TreeFocus | null {
  const people = useTable("people");
  const [personIds, setPersonIds] = useState([initialPersonId]);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const existingIds = personIds.filter((id) => people.get(id));
  const person = people.get(existingIds.at(-1));

  function updateHistory(nextIds: string[], position: Point): void {
    const nextPerson = people.get(nextIds.at(-1));
    if (nextPerson) {
      setPersonIds(nextIds);
      setOrigin({ x: origin.x + position.x, y: origin.y + position.y });
      AccessibilityInfo.announceForAccessibility(`Centred on ${formatPersonName(nextPerson)}`);
    }
  }

  if (!person) {
    return null;
  }
  return {
    person,
    previousPerson: people.get(existingIds.at(-2)),
    origin,
    pushFocus: (personId, position) =>
      updateHistory(personId === person.id ? existingIds : [...existingIds, personId], position),
    popFocus: (position) => updateHistory(existingIds.slice(0, -1), position),
  };
}
