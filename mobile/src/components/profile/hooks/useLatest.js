import { useRef, useState } from 'react';

/** Like useState for an object, with a `read` that sees changes made since the last render. */
export function useLatest(initial) {
  const [state, setState] = useState(initial);
  const latest = useRef(state);
  function change(changes) {
    const given = typeof changes === 'function' ? changes(latest.current) : changes;
    latest.current = { ...latest.current, ...given };
    setState(latest.current);
  }
  return [state, change, () => latest.current];
}
