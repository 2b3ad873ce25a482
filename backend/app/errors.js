import { ERROR_STATUS } from '@left-leaning-dating/rules';

/** A refusal that the caller is told about. `extra` joins the error's body, except for its `cause`. */
export class AppError extends Error {
  constructor(code, message, { cause, ...extra } = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = ERROR_STATUS[code];
    this.extra = extra;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.extra };
  }
}

/** A fault that the operator can mend, told in one plain sentence. */
export class SetupError extends Error {}

/** One answer for what does not exist and what may not be seen, so neither can be told from the other. */
export const notFound = () => new AppError('not_found', 'This is no longer available.');

export const signedOut = () => new AppError('unauthorized', 'Please sign in again.');

export const invalid = (fields) => new AppError('invalid', Object.values(fields)[0], { fields });

/** Drivers and mail servers quote the values they refused, so their messages stay out of the log. */
export function loggable(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    message: error instanceof AppError || !error.code ? error.message : undefined,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause?.code,
  };
}
