export const REPORT_REASONS = ['harassment', 'fake', 'explicit', 'underage', 'other'];
export const REPORT_CONTEXTS = ['card', 'conversation', 'room', 'idea'];
export const CASE_KINDS = ['report', 'photo', 'appeal'];
export const CASE_ACTIONS = ['dismiss', 'remove', 'suspend'];
export const IDEA_STATUSES = ['open', 'planned', 'built', 'hidden'];

/** Where staff meet what a member wrote, and so can decide without a report. */
export const PUBLIC_CONTEXTS = ['room', 'idea'];

/** The queue stops counting here. */
export const MOST_CASES_COUNTED = 1000;
/** The most cases of a group that are shown, and decided, at a time. */
export const MOST_CASES_TOGETHER = 100;

/** The presets that tell a member why, each with the report reasons and photo flags that suggest it. */
const SUGGESTED_BY = {
  underage: ['underage', 'looks_underage'],
  harassment: ['harassment'],
  fake: ['fake'],
  spam: [],
  explicit: ['explicit', 'suggestive'],
  qr_code: ['qr_code'],
  not_yours: ['another_member'],
  removed_before: ['removed_before', 'near_removed'],
  other: [],
};

export const DECISION_REASONS = Object.keys(SUGGESTED_BY);

/** The presets that fit a case's `reasons`, gravest first. There is always one. */
export function reasonsSuggestedBy(caseReasons) {
  const fitting = DECISION_REASONS.filter((reason) =>
    SUGGESTED_BY[reason].some((id) => caseReasons.includes(id)),
  );
  return fitting.length ? fitting : ['other'];
}

export const isAboutAge = (caseReason) => SUGGESTED_BY.underage.includes(caseReason);

/** The presets that are offered for a report, and for a photo. */
export const REPORT_CASE_REASONS = ['harassment', 'fake', 'spam', 'explicit', 'underage', 'other'];
export const PHOTO_REASONS = [
  'explicit',
  'underage',
  'qr_code',
  'not_yours',
  'removed_before',
  'other',
];

/** The community's figures show no smaller group apart. */
export const SMALLEST_GROUP = 5;
