import type { RelativeLink } from "../graph";
import type { Chart, ChartCard } from "./chart";

function isInDirectLine({ role, isRepeat }: ChartCard): boolean {
  return !isRepeat && (role === "focus" || role === "parent" || role === "child");
}

function listHiddenIds(relatives: readonly RelativeLink[], cardCounts: ReadonlyMap<string, number>): string[] {
  const hiddenIds: string[] = [];
  for (const { personId } of relatives) {
    if (!cardCounts.has(personId)) {
      hiddenIds.push(personId);
    }
  }
  return hiddenIds;
}

/** Sets each card's key, repeat mark and hidden relatives. A card in the focus's direct line is preferred as primary. */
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
  const listedChildIds = new Set<string>();
  for (const card of cardsByPriority) {
    if (!card.isRepeat) {
      const { parents, children } = family.getRelatives(card.personId);
      card.hiddenParentIds = listHiddenIds(parents, cardCounts);
      card.hiddenChildIds = listHiddenIds(children, cardCounts).filter((id) => !listedChildIds.has(id));
      card.hiddenChildIds.forEach((id) => listedChildIds.add(id));
    }
  }
}
