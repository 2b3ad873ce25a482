// A review is what a moderator has before them: `{id, group, turn}`, one case or the whole of its group.
import { CaseReview } from './caseReview';
import { GroupReview } from './groupReview';

/** `turn` tells two reviews of one case apart, as when a group outlasts a decision. */
export const reviewOf = ({ id, groupSize }, turn = 0) => ({ id, group: groupSize > 1, turn });

/**
 * What to open once `closedIds` are decided: a case about age if one waits, else the next below in
 * the queue, else its first. Those that another moderator has open come last.
 */
export async function nextReview(cases, review, closedIds) {
  const at = cases.items.findIndex(({ id }) => id === review.id);
  const above = cases.items.slice(0, Math.max(at, 0)).map(({ id }) => id);
  const { data } = await cases.refetch();
  const rank = ({ id, openBy, underage }) =>
    2 * (openBy.length > 0) + (!underage && above.includes(id));
  const [next] = (data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter(({ id }) => !closedIds.includes(id))
    .sort((a, b) => rank(a) - rank(b));
  return next ? reviewOf(next, (review.turn ?? 0) + 1) : null;
}

export function Review({ review: { id, group, turn }, ...rest }) {
  const Shown = group ? GroupReview : CaseReview;
  return <Shown key={`${id} ${turn}`} id={id} {...rest} />;
}
