/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  expired_code: 400,
  unauthorized: 401,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  match_closed: 409,
  match_open: 409,
  photo_needed: 409,
  profile_needed: 409,
  mode_off: 409,
  photo_limit: 409,
  limit_reached: 409,
  repeated_text: 409,
  room_slowed: 409,
  already_decided: 409,
  case_changed: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
};

/** Whether the same request may succeed later, unchanged. */
export const isRetryable = (code) => code === 'rate_limited' || ERROR_STATUS[code] >= 500;

/** The first message for each field, in the shape of an API error's `fields`. */
export function fieldErrors(issues) {
  const fields = {};
  for (const { path, message } of issues) fields[path[0] ?? 'value'] ??= message;
  return fields;
}

/** The `type` of every socket frame. */
export const FRAMES = {
  auth: 'auth',
  ping: 'ping',
  messageSend: 'message.send',
  roomJoin: 'room.join',
  roomLeave: 'room.leave',
  roomWatch: 'room.watch',

  ready: 'ready',
  pong: 'pong',
  ack: 'ack',
  error: 'error',
  messageNew: 'message.new',
  matchNew: 'match.new',
  matchClosed: 'match.closed',
  roomMessage: 'room.message',
  photoStatus: 'photo.status',
  push: 'push',
  stale: 'stale',
  messageHidden: 'message.hidden',
};

/** The `kind` of every notification, the most pressing first. */
export const NOTIFICATION_KINDS = [
  'message',
  'match',
  'unstarted',
  'reminder',
  'notice',
  'queue',
  'like',
  'new_people',
];

/** Of a list with the newest first, the one that a tap should open. */
export const mostPressing = (notifications) =>
  NOTIFICATION_KINDS.flatMap((kind) => notifications.filter((it) => it.kind === kind))[0];

/** Close codes that the app acts on. After any other, it reconnects and catches up. */
export const CLOSE_CODES = { sessionEnded: 4401, suspended: 4403 };
