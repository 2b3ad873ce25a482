import { useEffect } from 'react';
import { Screen } from '../components/common/screen';
import { Failure, Loading } from '../components/common/stateView';
import { watched } from '../deviceSettings';
import { localError } from '../language';

const UNREACHABLE = localError('offline', 'states.checkConnection');

const later = watched({});

/** Unlike React.lazy, this can try again after a failed fetch. */
export function loadLaterScreens() {
  if (later.get().screens || later.get().loading) return;
  later.set({ loading: true });
  import('./laterScreens').then(
    ({ LATER_SCREENS }) => later.set({ screens: LATER_SCREENS }),
    () => later.set({ failed: true }),
  );
}

function useLater(name) {
  const { screens, failed } = later.useValue();
  useEffect(loadLaterScreens, []);
  return { module: screens?.[name](), failed };
}

/** A screen of ./laterScreens. Once that file is here, it draws in the first frame. */
export function lazyScreen(name) {
  return function LazyScreen(props) {
    const { module, failed } = useLater(name);
    if (module) return <module.default {...props} />;
    if (!failed) return <Loading />;
    return (
      <Screen back={props.navigation.canGoBack()}>
        <Failure error={UNREACHABLE} onRetry={loadLaterScreens} />
      </Screen>
    );
  };
}

/** The same for what is drawn over the screens, which shows nothing until then. */
export function lazyOverlay(name) {
  return function LazyOverlay(props) {
    const { module } = useLater(name);
    return module ? <module.default {...props} /> : null;
  };
}

/** A screen that people stay on for a while, during which the later ones are fetched. */
export const preloading = (Shown) =>
  function Preloading(props) {
    useEffect(loadLaterScreens, []);
    return <Shown {...props} />;
  };
