let loading;

/** Loads libvips on first use, so a server that sees no photo does not pay for it in memory. */
export function loadSharp() {
  loading ??= import('sharp').then(({ default: sharp }) => {
    // Every picture is seen once, and one thread each leaves the other cores to chat.
    sharp.cache(false);
    sharp.concurrency(1);
    return sharp;
  });
  return loading;
}
