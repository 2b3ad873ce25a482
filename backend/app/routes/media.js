import { LIMITS } from '@left-leaning-dating/rules';
import pLimit from 'p-limit';
import { z } from 'zod';
import { invalid } from '../errors.js';
import { askReview, orderPhotos } from '../services/media/photos.js';
import { deleteMedia, upload } from '../services/media/uploads.js';
import { uploadTooLarge } from './errorHandler.js';
import { byId, clientId, id } from './inputs.js';
import * as shapes from './responses.js';

const FORM_OVERHEAD = 64 * 1024;

const noFile = () => invalid({ file: 'photos.errors.noFile' });

async function uploadedBytes(request) {
  if (request.headers['content-length'] > LIMITS.uploadBytes + FORM_OVERHEAD)
    throw uploadTooLarge();
  // The form's parser would wait for ever on a sender who has already left.
  if (request.raw.destroyed) throw noFile();
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw uploadTooLarge();
  }
  throw noFile();
}

/** An upload is held in memory, so a member's further ones wait unread until one of these ends. */
function takingTurns(atOnce) {
  const lines = new Map();
  return async (memberId, work) => {
    const line = lines.get(memberId) ?? { inTurn: pLimit(atOnce), length: 0 };
    lines.set(memberId, line);
    line.length += 1;
    try {
      return await line.inTurn(work);
    } finally {
      if (--line.length === 0) lines.delete(memberId);
    }
  };
}

export function mediaRoutes(route, ctx) {
  const inTurn = takingTurns(LIMITS.photos);

  route(
    'POST /media',
    {
      summary: 'Upload a photo or a voice clip, as the multipart field "file"',
      cost: 'heavy',
      stores: { cap: 'uploadsAnHour' },
      query: z.object({
        kind: z.enum(['photo', 'voice'], 'photos.errors.kind'),
        clientId: clientId.optional(),
      }),
      gives: shapes.upload,
    },
    (request) => {
      const { caller, query } = request;
      return inTurn(caller.id, () => upload(ctx, caller.id, query, () => uploadedBytes(request)));
    },
  );

  route(
    'DELETE /media/:id',
    { summary: 'Delete a photo or the voice clip', params: byId },
    ({ caller, params }) => deleteMedia(ctx, caller.id, params.id),
  );

  route(
    'PUT /photos/order',
    {
      summary: 'Reorder the photos',
      body: z.object({ ids: z.array(id) }),
      gives: shapes.listOf(shapes.photo),
    },
    ({ caller, body }) => orderPhotos(ctx, caller.id, body.ids),
  );

  route(
    'POST /photos/:id/review',
    { summary: 'Ask staff to look at a rejected photo again', params: byId, gives: shapes.photo },
    ({ caller, params }) => askReview(ctx, caller.id, params.id),
  );
}
