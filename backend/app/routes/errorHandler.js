// Turns whatever was thrown into the API's one error shape.
import { LIMITS, fieldErrors, phrase } from '@left-leaning-dating/rules';
import { safeParse } from 'zod';
import { AppError, invalid, loggable } from '../errors.js';
import { languageOf } from '../languages.js';

/** Only for issues that have no wording of their own. */
function wordingOf({ path, code, expected, input }) {
  const name = path?.join('.');
  if (!name) return code === 'invalid_type' ? 'errors.needsObject' : 'errors.unreadableRequest';
  if (code !== 'invalid_type') return phrase('errors.notValid', { name });
  if (input === undefined) return phrase('errors.missing', { name });
  return phrase('errors.wrongType', { name, expected });
}

/** `{value}` as the schema reads it, or an `{error}` that names each bad field. */
export function validate(schema, value) {
  const { data, error } = safeParse(schema, value, { error: wordingOf });
  return error ? { error: invalid(fieldErrors(error.issues)) } : { value: data };
}

export const uploadTooLarge = () =>
  new AppError(
    'too_large',
    phrase('errors.uploadTooLarge', { megabytes: LIMITS.uploadBytes / 2 ** 20 }),
  );

function refusalFor({ statusCode, code }) {
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') return new AppError('invalid', 'errors.notJson');
  if (statusCode === 404 || statusCode === 403)
    return new AppError('not_found', 'errors.noSuchAddress');
  if (statusCode === 413)
    return new AppError(
      'too_large',
      phrase('errors.requestTooLarge', { kilobytes: LIMITS.bodyBytes / 1024 }),
    );
  if (statusCode === 415) return new AppError('unsupported_media', 'errors.sendJson');
  return statusCode >= 400 && statusCode < 500
    ? new AppError('invalid', 'errors.unreadableRequest')
    : null;
}

export function asAppError(error, log) {
  const known = error instanceof AppError ? error : refusalFor(error);
  if (!known || known.statusCode >= 500) log.error({ error: loggable(error) }, 'request failed');
  return known ?? new AppError('internal', 'errors.internal');
}

export function sendFailure(error, request, reply) {
  const failure = asAppError(error, request.log);
  if (failure.extra.retryAfter) reply.header('retry-after', failure.extra.retryAfter);
  return reply
    .code(failure.statusCode)
    .type('application/json')
    .send({ error: failure.inLanguage(languageOf(request)) });
}
