// Open cases with the same text or picture form a group. Being in one decides nothing.
import * as caseGroups from '../../models/caseGroups.js';
import { hashToken } from '../common/hashes.js';

/** The same for two texts that differ only in case, spacing, punctuation or invisible characters. */
export const gistOf = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Default_Ignorable_Code_Point}]/gu, '') || text;

// A photo and a report take different decisions, so each kind of case has marks of its own.
const markOf = (caseKind, thing) => hashToken(`${caseKind}\n${thing}`);

export const textMark = (text) => ({ mark: markOf('report', gistOf(text)), mediaId: null });

/** A picture goes by itself, by its fingerprint, and by the photo that it was found to be a copy of. */
export const pictureMarks = (caseKind, { id, fingerprint }, originalId) =>
  [id, fingerprint, originalId]
    .filter(Boolean)
    .map((thing) => ({ mark: markOf(caseKind, thing), mediaId: id }));

export async function joinGroup({ db }, caseId, marks = []) {
  // Two members' cases that are opened at once must see each other's marks.
  await db.lock('case groups');
  if (marks.length) await caseGroups.addMarks(db, caseId, marks);
  const groupIds = await caseGroups.groupsSharingWith(db, caseId);
  if (groupIds.length > 1) await caseGroups.merge(db, groupIds.sort());
}
