import { DELETED_NAME, PAST_MATCH_NAME, REMOVED_NAME, SECOND } from '@left-leaning-dating/rules';
import { currentLanguage, localError, t } from '../language';
import { appendFile } from './formFile';

const REQUEST_TIMEOUT = 20 * SECOND;
const UPLOAD_TIMEOUT = 180 * SECOND;

export const OFFLINE = localError('offline', 'errors.offline');

// A proxy or a Wi-Fi sign-in page may answer in the server's place, in HTML and with any status.
const UNREADABLE = localError('unavailable', 'errors.unreadableAnswer');
const TOO_LARGE = localError('too_large', 'errors.fileTooLarge');
const NOT_SAVED = localError('not_saved', 'settings.account.notSaved');
const FILE_GONE = localError('invalid', 'errors.fileGone');

/** The server gives its own links as paths, which a phone has no page to resolve against. */
export const absoluteUrl = (url, serverUrl) => (url?.startsWith?.('/') ? serverUrl + url : url);

// No member can take these names, so each one is its own code.
const STAND_INS = new Map([
  [DELETED_NAME, 'names.deleted'],
  [PAST_MATCH_NAME, 'names.pastMatch'],
  [REMOVED_NAME, 'names.member'],
]);

/** Parses the server's JSON, with every link made absolute and every stand-in name worded. */
export const readJson = (text, serverUrl) =>
  JSON.parse(text, (name, value) => {
    if (/^(display|sender)Name$/.test(name) && STAND_INS.has(value)) return t(STAND_INS.get(value));
    return /url$/i.test(name) ? absoluteUrl(value, serverUrl) : value;
  });

function readAnswer(status, text, serverUrl) {
  try {
    const body = readJson(text, serverUrl);
    if (status >= 200 && status < 300) return { data: body };
    if (body.error.code) return { error: body.error };
  } catch {
    // Not the server's JSON.
  }
  return { error: status === 413 ? TOO_LARGE : UNREADABLE };
}

/** The one HTTP client. Calls resolve to `{data}` or `{error: {code, message}}`, and never throw. */
export function createHttp(serverUrl) {
  function address(path, params = {}) {
    const query = Object.entries(params)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    return serverUrl + path + (query.length ? `?${query.join('&')}` : '');
  }

  async function sendJson({ method = 'GET', path, params, body, token, onZip }) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT);
    // Android's HTTP stack gives a bodiless POST a body of its own, which is not JSON.
    const json = body ?? (method === 'POST' ? {} : undefined);
    try {
      const response = await fetch(address(path, params), {
        method,
        headers: {
          'Accept-Language': currentLanguage(),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(json && { 'Content-Type': 'application/json' }),
        },
        body: json && JSON.stringify(json),
        signal: controller.signal,
      });
      if (onZip && response.headers.get('content-type') === 'application/zip') {
        clearTimeout(timer);
        return await onZip(response).then(
          () => ({ data: null }),
          () => ({ error: NOT_SAVED }),
        );
      }
      return readAnswer(response.status, await response.text(), serverUrl);
    } catch {
      return { error: OFFLINE };
    } finally {
      clearTimeout(timer);
    }
  }

  // Not fetch: on phones it reports no progress and rejects `{uri}` form parts.
  async function sendFile({ path, params, file, token, onProgress }) {
    const form = new FormData();
    try {
      await appendFile(form, 'file', file);
    } catch {
      return { error: FILE_GONE };
    }
    return new Promise((resolve) => {
      const xhr = new XMLHttpRequest();
      xhr.open('POST', address(path, params));
      xhr.timeout = UPLOAD_TIMEOUT;
      xhr.setRequestHeader('Authorization', `Bearer ${token}`);
      xhr.setRequestHeader('Accept-Language', currentLanguage());
      xhr.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
      xhr.onload = () => resolve(readAnswer(xhr.status, xhr.responseText, serverUrl));
      xhr.onerror = xhr.ontimeout = xhr.onabort = () => resolve({ error: OFFLINE });
      xhr.send(form);
    });
  }

  return { request: (call) => (call.file ? sendFile(call) : sendJson(call)) };
}
