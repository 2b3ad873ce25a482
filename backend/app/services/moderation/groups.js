// Cases with the same text or picture, shown together and decided one by one.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import * as caseGroups from '../../models/caseGroups.js';
import * as cases from '../../models/cases.js';
import * as queue from '../../models/queue.js';
import { inSlices } from '../common/slices.js';
import { textMark } from '../members/caseGroups.js';
import { decide } from './decisions.js';
import { evidenceIn } from './evidence.js';
import { notAbout } from './log.js';
import { otherViewers } from './queue.js';
import { refreshingRoomsOnce } from './roomRefreshes.js';
import { caseView, excerptOf, thumbUrlOf } from './views.js';

/** The content that this case has in common with another, what was itself reported first. */
async function sharedContent(ctx, row, marks) {
  const own = marks.filter(({ caseId }) => caseId === row.id);
  const isShared = ({ id, text }) => {
    const mark = text && textMark(text).mark;
    return own.some((it) => it.mediaId === id || it.mark === mark);
  };
  const { content } = await evidenceIn(ctx, row);
  return content.filter(isShared).sort((a, b) => Boolean(b.reported) - Boolean(a.reported));
}

/** The oldest accounts come first: in a raid, they are the likeliest to be there by mistake. */
export async function readGroup(ctx, reader, id) {
  const moderationCase = notAbout(reader.id, await cases.find(ctx.db, id));
  const rows = await queue.inGroupOf(ctx.db, reader.id, moderationCase);
  const marks = await caseGroups.sharedMarks(
    ctx.db,
    rows.map((row) => row.id),
  );
  const viewers = await otherViewers(ctx, reader);
  const items = [];
  for (const row of rows.sort((a, b) => (a.joinedAt ?? 0) - (b.joinedAt ?? 0))) {
    const shared = await sharedContent(ctx, row, marks);
    const [first] = shared;
    items.push({
      ...caseView(ctx, reader, row, viewers),
      ...(first?.text && { excerpt: excerptOf(first.text) }),
      ...(first?.kind === 'photo' && { thumbUrl: thumbUrlOf(ctx, first.id) }),
      sharedIds: shared.map((item) => item.id),
    });
    await letOthersRun();
  }
  return { items, total: items[0]?.groupSize ?? 0 };
}

/**
 * Each case is its own decision, in its own transaction, with a rest after it. One that fails does not
 * stop the rest, and its outcome has the `error`.
 */
export const decideTogether = (ctx, moderatorId, { cases: chosen, ...ruling }) =>
  refreshingRoomsOnce(ctx, async (ctx) => {
    const outcomes = [];
    await inSlices(async () => {
      const { id, ...seen } = chosen[outcomes.length];
      const outcome = await decide(ctx, moderatorId, id, { ...ruling, ...seen }).then(
        (decision) => ({ id, decision }),
        (error) => ({ id, error }),
      );
      return chosen.length - outcomes.push(outcome);
    }, 1);
    return outcomes;
  });
