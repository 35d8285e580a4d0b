import { listLinkedSiblingIds } from "@/domain/family/siblings";

/** Lines of different families, and a line and a card that it does not end on, stay at least this far apart. */
const MIN_DISTANCE = 0.01;

function toBox({ x, y, width, height }) {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

function listSegments(link) {
  const memberKeys = link.kind === "child" ? link.sourceKeys : [...link.sourceKeys, link.targetKey];
  const familyKey = link.kind === "sibling" ? "siblings" : memberKeys.toSorted().join("+");
  return link.points.slice(1).map((end, index) => {
    const start = link.points[index];
    return {
      familyKey,
      left: Math.min(start.x, end.x),
      right: Math.max(start.x, end.x),
      top: Math.min(start.y, end.y),
      bottom: Math.max(start.y, end.y),
    };
  });
}

function areWithin(first, second, distance) {
  return (
    first.left < second.right + distance &&
    second.left < first.right + distance &&
    first.top < second.bottom + distance &&
    second.top < first.bottom + distance
  );
}

function isCollision(first, second) {
  if (first.familyKey && second.familyKey) {
    return first.familyKey !== second.familyKey && areWithin(first, second, MIN_DISTANCE);
  }
  const isLineAndCard = Boolean(first.familyKey ?? second.familyKey);
  return areWithin(first, second, isLineAndCard ? -MIN_DISTANCE : MIN_DISTANCE);
}

/** Lists overlapping cards, lines through a card, and lines of two families that touch or cross. */
export function listCollisions({ cards, slots, links }) {
  const shapes = [
    ...cards.map((card) => ({ ...toBox(card), name: `card ${card.key}` })),
    ...slots.map((slot) => ({ ...toBox(slot), name: `${slot.role} slot` })),
    ...links.flatMap(listSegments).map((segment) => ({ ...segment, name: `line of ${segment.familyKey}` })),
  ].sort((first, second) => first.left - second.left);
  const collisions = [];
  shapes.forEach((shape, index) => {
    for (let next = index + 1; next < shapes.length && shapes[next].left < shape.right + MIN_DISTANCE; next++) {
      if (isCollision(shape, shapes[next])) {
        collisions.push(`${shape.name} meets ${shapes[next].name}`);
      }
    }
  });
  return collisions;
}

function listIds(family, personIds, group) {
  return [...new Set(personIds.flatMap((id) => family.getRelatives(id)[group].map((link) => link.personId)))];
}

/** Lists close relatives without a card in the right row, and ancestors or descendants in range without any card. */
export function listMissingRelatives({ cards }, family, { up, down }) {
  const focusIds = [cards[0].personId];
  const parentIds = up > 0 ? listIds(family, focusIds, "parents") : [];
  const expectedRows = [
    [-1, parentIds],
    [0, listIds(family, parentIds, "children")],
    [0, listIds(family, focusIds, "explicitSiblings")],
    [0, listIds(family, focusIds, "spouses")],
    [1, down > 0 ? listIds(family, focusIds, "children") : []],
  ];
  const missingIds = expectedRows.flatMap(([direction, ids]) =>
    ids.filter((id) => !cards.some((card) => card.personId === id && Math.sign(card.y - cards[0].y) === direction)),
  );
  const shownIds = new Set(cards.map((card) => card.personId));
  for (const [group, generationCount] of Object.entries({ parents: up, children: down })) {
    let ids = focusIds;
    for (let generation = 0; generation < generationCount; generation++) {
      ids = listIds(family, ids, group);
      missingIds.push(...ids.filter((id) => !shownIds.has(id)));
    }
  }
  return missingIds;
}

/** Lists links that state a relation which is not recorded, or that do not reach the cards they name. */
export function listFalseLinks({ cards, links }, family) {
  const cardsByKey = new Map(cards.map((card) => [card.key, card]));
  const isTouching = (point, box) => areWithin(toBox({ ...point, width: 0, height: 0 }), box, MIN_DISTANCE);

  function isRecorded(kind, source, target) {
    const listRelativeIds = (group) => listIds(family, [source.personId], group);
    const relativeIds = {
      child: () => listRelativeIds("children"),
      spouse: () => listRelativeIds("spouses"),
      sibling: () => listLinkedSiblingIds(family, source.personId),
      partner: () => listIds(family, listRelativeIds("children"), "parents"),
    }[kind]();
    return relativeIds.includes(target.personId);
  }

  return links.filter(({ kind, sourceKeys, targetKey, points }) => {
    const sources = sourceKeys.map((key) => cardsByKey.get(key)).sort((first, second) => first.x - second.x);
    const target = cardsByKey.get(targetKey);
    const sourceBox = { ...toBox(sources[0]), right: toBox(sources.at(-1)).right };
    const isAttached = isTouching(points[0], sourceBox) && isTouching(points.at(-1), toBox(target));
    return !isAttached || !sources.every((source) => isRecorded(kind, source, target));
  });
}
