import { once, sortBy } from "es-toolkit";
import { useMemo } from "react";
import { type Coordinates, getDistanceM } from "@/domain/geo";
import type { Grave } from "@/domain/records";
import { foldText } from "@/domain/text";
import type { GraveSummary } from "@/store/grave-summary";
import { useGraveSummarizer } from "./use-grave-summary";

function getSearchText({ grave, cemetery, people }: GraveSummary): string {
  const personFields = people.flatMap((person) => [
    person.givenName,
    person.familyName,
    person.birthName,
    person.birthDate,
    person.deathDate,
  ]);
  return foldText([...personFields, cemetery?.name, grave.plotNote].join(" "));
}

/** Returns the graves that contain every word of `query`, nearest first, or newest first without an `origin`. */
export function useGraveSearch(graves: readonly Grave[], query: string, origin: Coordinates | null): Grave[] {
  const getSummary = useGraveSummarizer();
  const getSearchTexts = useMemo(
    () => once(() => graves.map((grave) => getSearchText(getSummary(grave)))),
    [getSummary, graves],
  );
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  const matches = graves
    .filter((_grave, index) => words.every((word) => getSearchTexts()[index].includes(word)))
    .map((grave) => ({ grave, rank: origin ? getDistanceM(origin, grave) : -Date.parse(grave.createdAt) }));
  return sortBy(matches, ["rank"]).map((match) => match.grave);
}
