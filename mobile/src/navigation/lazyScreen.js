import { useEffect, useState } from 'react';
import { Screen } from '../components/common/screen';
import { Failure, Loading } from '../components/common/stateView';
import { localError } from '../language';

const UNREACHABLE = localError('offline', 'states.checkConnection');

let screens = null;

export async function loadLaterScreens() {
  screens ??= (await import('./laterScreens')).LATER_SCREENS;
}

/**
 * A screen of ./laterScreens. Unlike React.lazy it can try again after a failed fetch, and once
 * the file is here it draws in the first frame.
 */
export function lazyScreen(name) {
  return function LazyScreen(props) {
    const [status, setStatus] = useState(screens ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      loadLaterScreens().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);
    if (status === 'loading') return <Loading />;
    if (status === 'failed') {
      return (
        <Screen back={props.navigation.canGoBack()}>
          <Failure error={UNREACHABLE} onRetry={() => setStatus('loading')} />
        </Screen>
      );
    }
    const module = screens[name]();
    return <module.default {...props} />;
  };
}
