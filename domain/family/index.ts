export { collectAncestors, isAncestorOf } from "./ancestry";
export {
  buildFamily,
  createFamily,
  type Family,
  type FamilyMember,
  type FamilyRelation,
  listSpouseIds,
  type RelativeLink,
  type Relatives,
} from "./graph";
export { createKinshipFinder, type KinshipFinder } from "./kinship";
export { describeKinship, formatKinship, formatKinshipGroup } from "./kinship-wording";
export { findLinkConflict, validateBirthParentCount, validateLinks } from "./link-rules";
export {
  getPrimaryLink,
  type LinkOffer,
  listLinkOffers,
  listNewLinks,
  type NewRelative,
  type RelativeRole,
} from "./new-relative";
export { findRelationshipChain, type RelationshipChain } from "./relationship-chain";
export { type ListedRelative, listRelativeGroups } from "./relative-groups";
export { layoutTree } from "./tree-layout";
