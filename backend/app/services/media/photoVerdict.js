import { LIMITS } from '@left-leaning-dating/rules';

/** Scores run from 0 to 1. `same` and `close` count the differing bits of two fingerprints. */
export const DEFAULT_THRESHOLDS = {
  reject: 0.9,
  hold: 0.3,
  suggestive: 0.7,
  age: LIMITS.ageMin,
  same: 31,
  close: 40,
};

const raised = (conditions) => Object.keys(conditions).filter((flag) => conditions[flag]);

/** What becomes of a photo. A rejection's first flag is its reason; the rest are for staff. */
export function photoVerdict(signals, thresholds = DEFAULT_THRESHOLDS) {
  const { explicit, suggestive, youngestAge, qrCode, removedDistance, suspendedDistance } = signals;
  const rejections = raised({
    explicit: explicit >= thresholds.reject,
    removed_before: removedDistance <= thresholds.same,
  });
  const doubts = raised({
    explicit: explicit >= thresholds.hold,
    suggestive: suggestive >= thresholds.suggestive,
    looks_underage: youngestAge !== null && youngestAge < thresholds.age,
    qr_code: qrCode,
    near_removed: removedDistance > thresholds.same && removedDistance <= thresholds.close,
    suspended_account: suspendedDistance <= thresholds.close,
    another_member: Boolean(signals.resembles),
    // A score that is not a number passes every comparison above.
    check_failed: !Number.isFinite(explicit) || !Number.isFinite(suggestive),
  });
  const flags = [...new Set([...rejections, ...doubts])];
  if (rejections.length) return { outcome: 'rejected', flags };
  return { outcome: doubts.length ? 'held' : 'approved', flags };
}
