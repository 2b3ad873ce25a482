// A member's own data, read a slice at a time so that no export is ever held whole.
import { MODES } from '@left-leaning-dating/rules';
import { partsOf, readSlice, readWhole, RECORDS } from '../../models/exportRecords.js';
import * as media from '../../models/media.js';
import { fileKey } from '../common/mediaUrls.js';
import { isoTime } from '../common/pagination.js';
import { slicesOf } from '../common/slices.js';
import { filtersOf } from '../deck/filters.js';
import { accountOf } from './account.js';

const EXTENSIONS = { jpeg: 'jpg', mpeg: 'mp3', mp4: 'm4a' };

/** Fewer than usual, since these rows hold whole messages. */
const ROWS = 50;

const exported = ({ place: _, ...row }) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      name.endsWith('At') ? isoTime(value) : value,
    ]),
  );

async function* slicesOfRecord({ db }, record, memberId) {
  if (!record.key) return yield (await readWhole(db, record, memberId)).map(exported);
  for (const part of await partsOf(db, record, memberId)) {
    const read = (last, size) =>
      readSlice(db, record, memberId, { part, after: last?.place, size });
    for await (const rows of slicesOf(read, ROWS)) yield rows.map(exported);
  }
}

/** `records` has, by name, an async iterable of arrays of rows. Nothing is read until it is asked for. */
export async function exportAccount(ctx, memberId, language) {
  const filters = await Promise.all(
    MODES.map(async (mode) => [mode, await filtersOf(ctx, memberId, mode)]),
  );
  const records = Object.entries(RECORDS).map(([name, record]) => [
    name,
    slicesOfRecord(ctx, record, memberId),
  ]);
  return {
    ...(await accountOf(ctx, memberId, language)),
    filters: Object.fromEntries(filters),
    records: Object.fromEntries(records),
  };
}

/** The photos and the clip that the account has a link to, each named by its id. */
export async function exportedFiles(ctx, { photos, voice }) {
  const files = [];
  for (const { id } of [...photos, voice].filter((item) => item?.url)) {
    const { kind, contentType } = (await media.find(ctx.db, id)) ?? {};
    const bytes = kind && (await ctx.files.get(fileKey(id, 'full')));
    // It may have been deleted since the account was read.
    if (!bytes) continue;
    const [, format] = contentType.split(/[/;]/);
    files.push({ name: `${kind}-${id}.${EXTENSIONS[format] ?? format}`, bytes });
  }
  return files;
}
