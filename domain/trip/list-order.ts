// These functions also run on the UI thread during a drag, which requires the "worklet" directive.

export function moveItem<T>(items: readonly T[], item: T, toIndex: number): T[] {
  "worklet";
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)];
}

/** Returns the slot whose top edge is nearest to `draggedTop`. `otherHeights` excludes the dragged row. */
export function getDropIndex(otherHeights: readonly number[], draggedTop: number): number {
  "worklet";
  let index = 0;
  let slotTop = 0;
  while (index < otherHeights.length && draggedTop > slotTop + otherHeights[index] / 2) {
    slotTop += otherHeights[index];
    index += 1;
  }
  return index;
}
