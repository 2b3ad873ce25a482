// The checker's real worker, in a thread where any download fails.
globalThis.fetch = (url) => Promise.reject(new Error(`The checker tried to download ${url}`));

export default (await import('../../app/gateways/photos/worker.js')).default;
