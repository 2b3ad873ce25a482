import { language, say } from './words.js';

// The session lasts for this tab only: the website is often opened on a shared computer.
const TOKEN_KEY = 'site-session';

export const session = Object.assign(new EventTarget(), {
  token: () => sessionStorage.getItem(TOKEN_KEY),
  start: (token) => sessionStorage.setItem(TOKEN_KEY, token),
  forget: () => sessionStorage.removeItem(TOKEN_KEY),
});

const UNREACHABLE = { message: say('unreachable') };

export const refusal = ({ message, ...details }) => Object.assign(new Error(message), details);

/** Unguessable. Not `randomUUID`, which a page served over plain HTTP lacks. */
export const newId = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** Resolves to the answer, or throws an error whose `message` and `fields` are fit to show. */
export async function api(method, path, body, patience = 30_000) {
  const token = session.token();
  let response, answer;
  try {
    response = await fetch(path, {
      method,
      headers: {
        'accept-language': language,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(patience),
    });
    const isZip = response.headers.get('content-type') === 'application/zip';
    answer = await (isZip ? response.blob() : response.json());
  } catch {
    throw refusal(UNREACHABLE);
  }
  if (response.ok) return answer;
  if (response.status === 401) {
    session.forget();
    session.dispatchEvent(new Event('expired'));
  }
  throw refusal(answer.error ?? UNREACHABLE);
}
