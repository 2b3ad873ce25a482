let sentry = null;

const pick = (object, names) =>
  Object.fromEntries(
    names.filter((name) => object?.[name] !== undefined).map((name) => [name, object[name]]),
  );

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

/**
 * A stack starts with the error's message, and any line of that which looks like a frame is parsed
 * as one. Sentry lists those last, and on a phone gives them the bundle's name like all others.
 */
function trueFrames(frames = [], error, parseStack) {
  if (!(error instanceof Error)) return [];
  return frames.slice(0, Math.max(0, frames.length - parseStack(String(error)).length));
}

/**
 * Keeps only where the code failed, and on what system. An error's own message goes too, since it
 * may quote whatever was being handled: a message, an address, a token.
 */
function scrub(event, error, parseStack) {
  const { type, mechanism, stacktrace } = event.exception?.values?.[0] ?? {};
  const frames = trueFrames(stacktrace?.frames, error, parseStack);
  const failure = {
    type: /^\w*Error$/.test(type) ? type : 'Error',
    value: 'Message withheld',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: frames.map((frame) => pick(frame, FRAME_FIELDS)) },
  };
  return {
    ...pick(event, EVENT_FIELDS),
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['family', 'model']),
    },
    exception: { values: [failure] },
  };
}

async function initialise(loading, dsn) {
  const sdk = await loading;
  sdk.init({
    dsn,
    beforeSend: (event, { originalException }) =>
      scrub(event, originalException, sdk.getClient().getOptions().stackParser),
    // Each cause would add a message and a stack of its own.
    integrations: (all) => all.filter(({ name }) => !name.endsWith('LinkedErrors')),
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // The native SDK writes these reports itself, and they would never pass through `scrub`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return sdk;
}

export function startCrashReports() {
  // Not through env.js: only a test on the variable itself lets the bundler leave Sentry out.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const loading = import('@sentry/react-native');
    sentry ??= initialise(loading, process.env.EXPO_PUBLIC_SENTRY_DSN).catch(() => null);
  }
}

export async function reportCrash(error) {
  (await sentry)?.captureException(error);
}
