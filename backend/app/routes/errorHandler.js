// Turns whatever was thrown into the API's one error shape.
import { LIMITS, fieldErrors } from '@left-leaning-dating/rules';
import { safeParse } from 'zod';
import { AppError, invalid, loggable } from '../errors.js';

/** `{value}` as the schema reads it, or an `{error}` that names each bad field. */
export function validate(schema, value) {
  const { data, error } = safeParse(schema, value, {
    // Only for issues that have no wording of their own.
    error: ({ path, code, expected, input }) => {
      const name = path?.join('.') || 'The request';
      if (code !== 'invalid_type') return `${name} is not valid.`;
      return input === undefined ? `${name} is missing.` : `${name} must be of type ${expected}.`;
    },
  });
  return error ? { error: invalid(fieldErrors(error.issues)) } : { value: data };
}

export const uploadTooLarge = () =>
  new AppError(
    'too_large',
    `That file is over ${LIMITS.uploadBytes / 2 ** 20} MB. Choose a smaller one.`,
  );

function refusalFor({ statusCode, code }) {
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY')
    return new AppError('invalid', 'The request is not valid JSON.');
  if (statusCode === 404 || statusCode === 403)
    return new AppError('not_found', 'There is nothing at this address.');
  if (statusCode === 413)
    return new AppError('too_large', `The request is over ${LIMITS.bodyBytes / 1024} KB.`);
  if (statusCode === 415)
    return new AppError('unsupported_media', 'Send JSON, as application/json.');
  return statusCode >= 400 && statusCode < 500
    ? new AppError('invalid', 'The request could not be read.')
    : null;
}

export function asAppError(error, log) {
  const known = error instanceof AppError ? error : refusalFor(error);
  if (!known || known.statusCode >= 500) log.error({ error: loggable(error) }, 'request failed');
  return known ?? new AppError('internal', 'Something went wrong on our side. Please try again.');
}

export function sendFailure(error, request, reply) {
  const failure = asAppError(error, request.log);
  if (failure.extra.retryAfter) reply.header('retry-after', failure.extra.retryAfter);
  return reply.code(failure.statusCode).type('application/json').send({ error: failure.toJSON() });
}
