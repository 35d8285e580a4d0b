/** The header's `SOUR` value in an export. */
export const SYSTEM_ID = "CANDLEWALK";

/** Holds a person's id in an export, so that importing the file recognizes the people who are still there. */
export const PERSON_ID_TAG = "_CWID";

/**
 * The children of a family without parents get a `sibling` relation per pair. In a larger family each is linked to the
 * first child only, which keeps the relation count linear.
 */
export const MAX_PAIRWISE_SIBLINGS = 30;
