import { useStore } from "zustand";
import { formatKinship, formatKinshipGroup, type KinshipFinder } from "@/domain/family";
import { type Person, PROFILE_ID } from "@/domain/records";
import { selectFamily, selectKinshipFinder, selectSelfPerson } from "@/store/family-selectors";
import { useFamily } from "./use-family";
import { useDatabase } from "./use-records";

function formatPossessive(term: string): string {
  return `Your ${term}`;
}

function useKinshipFinder(): KinshipFinder | null {
  return useStore(useDatabase().records, selectKinshipFinder);
}

/** Returns the person marked "This is me". */
export function useSelfPerson(): Person | undefined {
  return useStore(useDatabase().records, selectSelfPerson);
}

/** Returns a function that marks a person as "me", or clears the mark when given `undefined`. */
export function useSetSelfPerson(): (personId: string | undefined) => Promise<void> {
  const database = useDatabase();
  return (selfPersonId) => database.commit({ save: { profiles: [{ id: PROFILE_ID, selfPersonId }] } });
}

/** The returned function gives what a person is to "me", such as "great-grandmother". It gives `null` for "me". */
export function useKinship(): (personId: string) => string | null {
  const family = useFamily();
  const selfId = useSelfPerson()?.id;
  const findKinship = useKinshipFinder();
  return (personId) => {
    const kinship = personId === selfId ? null : findKinship?.(personId);
    return kinship ? formatKinship(family, kinship) : null;
  };
}

/** Returns "You", "Your grandmother" or `null`. The caller re-renders only when the label changes. */
export function useKinshipLabel(personId: string, formatTerm = formatPossessive): string | null {
  return useStore(useDatabase().records, (tables) => {
    if (selectSelfPerson(tables)?.id === personId) {
      return "You";
    }
    const kinship = selectKinshipFinder(tables)?.(personId);
    return kinship ? formatTerm(formatKinship(selectFamily(tables), kinship)) : null;
  });
}

/** Describes the people in one grave: "Your grandmother", "Your grandparents". */
export function useGraveKinship(people: readonly Pick<Person, "id">[]): string | null {
  const family = useFamily();
  const selfId = useSelfPerson()?.id;
  const findKinship = useKinshipFinder();
  const kinships = people.filter(({ id }) => id !== selfId).flatMap(({ id }) => findKinship?.(id) ?? []);
  return kinships.length > 0 ? `Your ${formatKinshipGroup(family, kinships)}` : null;
}
