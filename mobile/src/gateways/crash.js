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

// A line of a message that looks like a stack frame is parsed as one, so frames are checked too.
const isCode = ({ filename = '', lineno }) =>
  lineno >= 0 && /^(app:|https?:|\/)[^\s]*$/.test(filename);

/**
 * Keeps only where the code failed, and on what system. An error's own message goes too, since it
 * may quote whatever was being handled: a message, an address, a token.
 */
const scrub = (event) => ({
  ...pick(event, EVENT_FIELDS),
  contexts: {
    os: pick(event.contexts?.os, ['name', 'version']),
    device: pick(event.contexts?.device, ['family', 'model']),
  },
  exception: {
    values: (event.exception?.values ?? []).map(({ type, mechanism, stacktrace }) => ({
      type: /^\w*Error$/.test(type) ? type : 'Error',
      value: 'Message withheld',
      mechanism: mechanism && pick(mechanism, ['type', 'handled']),
      stacktrace: {
        frames: (stacktrace?.frames ?? []).filter(isCode).map((frame) => pick(frame, FRAME_FIELDS)),
      },
    })),
  },
});

async function initialise(loading, dsn) {
  const sdk = await loading;
  sdk.init({
    dsn,
    beforeSend: scrub,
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
