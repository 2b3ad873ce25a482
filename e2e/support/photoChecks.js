/** The real checker, kept waiting so that "checking" lasts until the returned function is called. */
export function holdPhotoChecks(test, { ctx: { checker } }) {
  const { inspect } = checker;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  checker.inspect = (picture) => released.then(() => inspect(picture));
  test.after(release);
  return release;
}
