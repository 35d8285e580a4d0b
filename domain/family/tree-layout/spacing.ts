import type { Size } from "./types";

export const DEFAULT_CARD_SIZE: Size = { width: 104, height: 86 };

/** Horizontal gaps between cards. */
export const SIBLING_GAP = 12;
export const COUPLE_GAP = 16;
export const FAMILY_GAP = 24;

/** The space that horizontal lines leave above and below a row, for the "+N" badges. */
export const ROW_CLEARANCE = 26;
/** The distance between parallel horizontal lines. */
export const LANE_GAP = 12;
/** The distance from a card's center at which a bridge attaches, clear of the line or badge for the card's parents. */
export const BRIDGE_PORT_OFFSET = 24;
