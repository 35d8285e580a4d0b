import { type Block, getRightX, shiftCards } from "./chart";
import { FAMILY_GAP, SIBLING_GAP } from "./spacing";

/** The left and right edge of each row of a subtree, from its root outward. */
interface Contour {
  readonly lefts: number[];
  readonly rights: number[];
}

/** Single cards with the same preferred offset hang from the same union. */
function areSiblings(left: Block, right: Block): boolean {
  return left.cards.length === 1 && right.cards.length === 1 && left.offset === right.offset;
}

function packBlock({ cards, branches }: Block): Contour {
  const contour = packBranches(branches);
  contour.lefts.unshift(cards[0].x);
  contour.rights.unshift(getRightX(cards[cards.length - 1]));
  return contour;
}

/** Packs `branches` as tightly as their contours allow, then centers them on their preferred offsets. */
function packBranches(branches: readonly Block[]): Contour {
  const lefts: number[] = [];
  const rights: number[] = [];
  if (branches.length === 0) {
    return { lefts, rights };
  }
  const offsets = branches.map((branch, index) => {
    const contour = packBlock(branch);
    const sharedRowCount = Math.min(rights.length, contour.lefts.length);
    let offset = 0;
    for (let row = 0; row < sharedRowCount; row++) {
      const gap = row === 0 && areSiblings(branches[index - 1], branch) ? SIBLING_GAP : FAMILY_GAP;
      offset = Math.max(offset, rights[row] + gap - contour.lefts[row]);
    }
    for (let row = 0; row < contour.lefts.length; row++) {
      lefts[row] ??= contour.lefts[row] + offset;
      rights[row] = contour.rights[row] + offset;
    }
    return offset;
  });
  const lastIndex = branches.length - 1;
  const shift = (branches[0].offset - offsets[0] + branches[lastIndex].offset - offsets[lastIndex]) / 2;
  branches.forEach((branch, index) => {
    branch.offset = offsets[index] + shift;
  });
  return { lefts: lefts.map((x) => x + shift), rights: rights.map((x) => x + shift) };
}

function applyOffsets(branches: readonly Block[], originX: number): void {
  for (const branch of branches) {
    const branchX = originX + branch.offset;
    shiftCards(branch.cards, branchX);
    applyOffsets(branch.branches, branchX);
  }
}

/** Gives the cards of `branches` their final x, where `originX` is the x of the block that they branch from. */
export function positionBranches(branches: readonly Block[], originX: number): void {
  packBranches(branches);
  applyOffsets(branches, originX);
}
