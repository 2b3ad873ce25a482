import { ERROR_STATUS, wordFields, wordPhrase } from '@left-leaning-dating/rules';
import { translatorFor } from './languages.js';

/**
 * A refusal that the caller is told about, by a phrase that is worded for each reader; `message` is
 * its English. `extra` joins the error's body, except for its `cause`.
 */
export class AppError extends Error {
  constructor(code, phrase, { cause, ...extra } = {}) {
    super(wordPhrase(translatorFor(), phrase), { cause });
    this.phrase = phrase;
    this.code = code;
    this.statusCode = ERROR_STATUS[code];
    this.extra = extra;
  }

  /** The error's body in the API. */
  inLanguage(language) {
    const t = translatorFor(language);
    const body = { code: this.code, message: wordPhrase(t, this.phrase), ...this.extra };
    return body.fields ? { ...body, fields: wordFields(t, body.fields) } : body;
  }

  toJSON() {
    return this.inLanguage();
  }
}

/** A fault that the operator can mend, told in one plain sentence. */
export class SetupError extends Error {}

/** One answer for what does not exist and what may not be seen, so neither can be told from the other. */
export const notFound = () => new AppError('not_found', 'errors.notFound');

export const signedOut = () => new AppError('unauthorized', 'errors.signInAgain');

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
