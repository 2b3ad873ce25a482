import { useEffect, useState } from 'react';
import { Failure, Loading } from '../components/common/stateView';

const UNREACHABLE = { code: 'offline', message: 'Check your connection and try again.' };

/**
 * A screen whose code the web build fetches on first use. Unlike React.lazy it can try again after
 * a failed fetch, and once preloaded it draws in the first frame.
 */
export function lazyScreen(load, { quiet } = {}) {
  let loaded = null;
  const preload = async () => {
    loaded ??= await load();
    return loaded;
  };

  function LazyScreen(props) {
    const [module, setModule] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (!module && !failed) preload().then(setModule, () => setFailed(true));
    }, [module, failed]);
    if (module) return <module.default {...props} />;
    if (quiet) return null;
    return failed ? <Failure error={UNREACHABLE} onRetry={() => setFailed(false)} /> : <Loading />;
  }

  return Object.assign(LazyScreen, { preload });
}
