/** Saves a grave as `owner` and creates its link. Resolves to the records, the link and the owner's route for it. */
export async function shareNewGrave(owner, graveOverrides = {}, personOverrides = {}) {
  const records = await owner.saveGrave(graveOverrides, personOverrides);
  const linkPath = `/graves/${records.grave.id}/share-link`;
  return { ...records, linkPath, ...(await owner.requestOk("PUT", linkPath)) };
}
