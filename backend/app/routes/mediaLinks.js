import { DAY, SECOND } from '@left-leaning-dating/rules';
import rangeParser from 'range-parser';
import { z } from 'zod';
import { LINK_AUDIENCES, openLink } from '../services/common/mediaUrls.js';
import { id } from './inputs.js';
import { failure } from './responses.js';

// A damaged link is one that does not open, so nothing here is refused as invalid.
const schema = {
  summary: 'A file, by a signed link',
  security: [],
  params: z.object({ id, size: z.string() }),
  querystring: z.object({
    audience: z.enum(LINK_AUDIENCES).catch('member'),
    until: z.coerce.number().catch(0),
    signature: z.string().catch(''),
  }),
  response: { '4xx': failure },
};

export function mediaLinkRoute(app, ctx) {
  app.get(
    '/media/:id/:size',
    { schema, config: { access: 'visitor', cost: 'file' } },
    async (request, reply) => {
      const { bytes, contentType, keepMs } = await openLink(ctx, {
        ...request.params,
        ...request.query,
      });
      if (keepMs)
        reply.header(
          'cache-control',
          `private, max-age=${Math.floor(Math.min(keepMs, DAY) / SECOND)}`,
        );
      reply.type(contentType).header('accept-ranges', 'bytes');
      // iOS plays audio only from a server that answers ranges.
      const [range] = [rangeParser(bytes.length, request.headers.range ?? '')].flat();
      if (range.start === undefined) return bytes;
      reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`);
      return bytes.subarray(range.start, range.end + 1);
    },
  );
}
