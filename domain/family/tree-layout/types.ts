import type { RelativeLink } from "../graph";

export type ParentNature = RelativeLink["nature"];

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `x` and `y` are the top left corner, and `y` grows downward. */
export interface Rectangle extends Point, Size {}

/** The number of generations above and below the focus. */
export interface TreeDepth {
  readonly up: number;
  readonly down: number;
}

export type CardRole = "focus" | "parent" | "child" | "sibling" | "spouse" | "partner";

export interface TreeCard extends Rectangle {
  /** Equals `personId` unless the card is a repeat, so it is stable across layouts. */
  readonly key: string;
  readonly personId: string;
  /** 0 for the focus, negative above it. */
  readonly generation: number;
  /** What this person is to `relativeId`. A "partner" shares a child but has no spouse relation. */
  readonly role: CardRole;
  readonly relativeId: string;
  readonly nature: ParentNature;
  /** The person's primary card is elsewhere in the layout. */
  readonly isRepeat: boolean;
  /** Parents and children who have no card. A couple's child is listed on only one of their cards. */
  readonly hiddenParentIds: readonly string[];
  readonly hiddenChildIds: readonly string[];
}

export interface TreeLink {
  readonly kind: "spouse" | "partner" | "child" | "sibling";
  readonly nature: ParentNature;
  /** Card keys. A "child" link has the one or two parents as its sources; every other link has one source. */
  readonly sourceKeys: readonly string[];
  readonly targetKey: string;
  /** A polyline of horizontal and vertical segments. */
  readonly points: readonly Point[];
}

/** Free space for a button that adds a relative to the focus. */
export interface TreeSlot extends Rectangle {
  readonly role: "parent" | "spouse" | "child";
}

/** The focus card is first, and its center is the origin. */
export interface TreeLayout {
  readonly cards: readonly TreeCard[];
  readonly links: readonly TreeLink[];
  readonly slots: readonly TreeSlot[];
  readonly bounds: Rectangle;
}
