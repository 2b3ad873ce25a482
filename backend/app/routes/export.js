import { addAbortSignal, Readable } from 'node:stream';
import { z } from 'zod';
import { ZipFile } from 'yazl';
import { languageOf } from '../languages.js';
import { exportAccount, exportedFiles } from '../services/profile/export.js';
import * as shapes from './responses.js';

const head = shapes.accountExport.omit({ records: true });

/** One JSON object, with each record on a line of its own. */
async function* jsonOf({ records, ...account }) {
  yield `${JSON.stringify(head.parse(account), null, 2).slice(0, -2)},\n  "records": {`;
  for (const [at, [name, slices]] of Object.entries(records).entries()) {
    yield `${at ? ',' : ''}\n    "${name}": [`;
    let count = 0;
    for await (const rows of slices) {
      yield rows.map((row) => `${count++ ? ',' : ''}\n      ${JSON.stringify(row)}`).join('');
    }
    yield ']';
  }
  yield '\n  }\n}\n';
}

const jsonStream = (data) => Readable.from(jsonOf(data), { objectMode: false });

function zipStream(data, files) {
  const zip = new ZipFile();
  const json = jsonStream(data).on('error', (error) => zip.outputStream.destroy(error));
  zip.outputStream.on('close', () => json.destroy());
  zip.addReadStream(json, 'my-data.json');
  for (const { name, bytes } of files) zip.addBuffer(bytes, name, { compress: false });
  zip.end();
  return zip.outputStream;
}

export function exportRoutes(route, ctx) {
  const running = new Map();

  /** A member's newer export ends their older one, so stalled downloads cannot pile up. */
  function onlyOne(memberId, stream) {
    running.get(memberId)?.abort();
    const control = new AbortController();
    running.set(memberId, control);
    stream.on('close', () => running.get(memberId) === control && running.delete(memberId));
    return addAbortSignal(control.signal, stream);
  }

  const options = { access: 'anyMember', cost: 'bulk' };

  route(
    'GET /account/export',
    { ...options, summary: 'All own data', gives: shapes.accountExport },
    async (request, reply) => {
      const data = await exportAccount(ctx, request.caller.id, languageOf(request));
      reply.type('application/json; charset=utf-8');
      return onlyOne(request.caller.id, jsonStream(data));
    },
  );

  route(
    'GET /account/export.zip',
    { ...options, summary: 'All own data, with the photos and the voice clip', gives: z.file() },
    async (request, reply) => {
      const data = await exportAccount(ctx, request.caller.id, languageOf(request));
      const files = await exportedFiles(ctx, data);
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename=my-data.zip');
      return onlyOne(request.caller.id, zipStream(data, files));
    },
  );
}
