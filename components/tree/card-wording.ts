import { upperFirst } from "es-toolkit";
import type { Family } from "@/domain/family";
import { MAX_BRANCH_COUNT, type TreeCard } from "@/domain/family/tree-layout";
import { formatPersonName } from "@/domain/person-name";
import { formatCount } from "@/domain/text";

function formatRole({ role, nature }: TreeCard): string {
  if (nature === "step") {
    return `step${role}`;
  }
  const adjective = nature === "adoptive" && role !== "parent" ? "adopted" : nature;
  return adjective ? `${adjective} ${role}` : role;
}

/** Returns "Shown again", a role such as "Adoptive parent", or `null` for an ordinary card. */
export function formatCardNote(card: TreeCard): string | null {
  if (card.isRepeat) {
    return "Shown again";
  }
  return card.nature ? upperFirst(formatRole(card)) : null;
}

/** Says what the lines show, for screen readers: "parent of Ana Reyes". */
export function describeCardRole(family: Family, card: TreeCard): string {
  const relative = family.getPerson(card.relativeId);
  return card.role === "focus" || !relative
    ? "centre of the tree"
    : `${formatRole(card)} of ${formatPersonName(relative)}`;
}

export function formatBranchCount(count: number): string {
  return count > MAX_BRANCH_COUNT ? `${MAX_BRANCH_COUNT}+` : `+${count}`;
}

export function describeBranchCount(count: number, noun: "ancestor" | "descendant"): string {
  return count > MAX_BRANCH_COUNT ? `over ${MAX_BRANCH_COUNT} more ${noun}s` : formatCount(count, `more ${noun}`);
}
