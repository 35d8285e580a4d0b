export { countBranch, MAX_BRANCH_COUNT } from "./count-branch";
export { layoutTree } from "./layout-tree";
export { DEFAULT_CARD_SIZE } from "./spacing";
export type { Point, Rectangle, Size, TreeCard, TreeDepth, TreeLayout, TreeLink } from "./types";
