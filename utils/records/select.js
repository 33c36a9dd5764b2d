/** The live records of a type, of one plan if `planId` is given. */
export const ofType = (records, type, planId) =>
  records.filter(
    (record) => record.type === type && !record.deleted && (planId === undefined || record.planId === planId),
  );

export const byText = (read) => (a, b) => (read(a) < read(b) ? -1 : Number(read(a) > read(b)));

export const findProfile = (records) =>
  ofType(records, "Profile")
    .sort(byText((profile) => profile.editedAt + profile.id))
    .at(-1) ?? null;
