// Finds the names that were stored before they were reserved, when the server starts with a new list.
import * as installation from '../../models/installation.js';
import * as profiles from '../../models/profiles.js';
import { slicesOf } from '../common/slices.js';
import { judgeName, reservedNamesMark } from '../members/reservedNames.js';

const PAGE = 2000;

export async function judgeOldNames(ctx) {
  const mark = reservedNamesMark();
  if ((await installation.find(ctx.db, 'reserved names'))?.value === mark) return;
  const read = (last, size) => profiles.namesAfter(ctx.db, last?.userId ?? '', size);
  for await (const page of slicesOf(read, PAGE)) for (const row of page) await judgeName(ctx, row);
  await installation.set(ctx.db, 'reserved names', mark);
}
