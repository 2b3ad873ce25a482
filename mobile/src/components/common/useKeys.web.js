import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Calls `actions[key]` for a key pressed while this screen is in front, and not while typing. An
 * open sheet takes the keys from the screen behind it: its own say `inSheet`.
 */
export function useKeys(actions, { inSheet = false } = {}) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || !actions) return undefined;
    function onKeyDown(event) {
      const action = actions[event.key?.toLowerCase()];
      const combined = event.ctrlKey || event.metaKey || event.altKey;
      const sheetOpen = Boolean(document.querySelector('[aria-modal=true]'));
      if (!action || combined || sheetOpen !== inSheet || event.target.matches('input, textarea'))
        return;
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [actions, focused, inSheet]);
}
