/** A phone's own back key and gesture already reach the navigator. */
export function followBrowserBack() {}
