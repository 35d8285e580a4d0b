import type { RelativeLink } from "../graph";
import type { Chart, ChartCard } from "./chart";

function isInDirectLine({ role, isRepeat }: ChartCard): boolean {
  return !isRepeat && (role === "focus" || role === "parent" || role === "child");
}

/** Sets each card's key, repeat mark and hidden relatives. The card from which a person is expanded is their primary. */
export function annotateCards({ family, cards }: Chart): void {
  const cardCounts = new Map<string, number>();
  const cardsByPriority = cards.filter(isInDirectLine).concat(cards.filter((card) => !isInDirectLine(card)));
  for (const card of cardsByPriority) {
    const earlierCount = cardCounts.get(card.personId) ?? 0;
    cardCounts.set(card.personId, earlierCount + 1);
    if (earlierCount > 0) {
      card.isRepeat = true;
      card.key = `${card.personId}#${earlierCount}`;
    }
  }

  function claimHiddenIds(relatives: readonly RelativeLink[], claimedIds: Set<string>): string[] {
    const hiddenIds: string[] = [];
    for (const { personId } of relatives) {
      if (!cardCounts.has(personId) && !claimedIds.has(personId)) {
        claimedIds.add(personId);
        hiddenIds.push(personId);
      }
    }
    return hiddenIds;
  }

  const claimedParentIds = new Set<string>();
  const claimedChildIds = new Set<string>();
  for (const card of cardsByPriority) {
    if (!card.isRepeat) {
      const { parents, children } = family.getRelatives(card.personId);
      card.hiddenParentIds = claimHiddenIds(parents, claimedParentIds);
      card.hiddenChildIds = claimHiddenIds(children, claimedChildIds);
    }
  }
}
