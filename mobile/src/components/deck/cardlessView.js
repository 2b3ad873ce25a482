import { useAnnounceInView } from '../common/announce';
import { StateView } from '../common/stateView';

/** A state of the deck that has no card. Nothing takes the focus, so it is said aloud. */
export function CardlessView(props) {
  useAnnounceInView(props.title);
  return <StateView {...props} />;
}
