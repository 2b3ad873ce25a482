import { BAR_SCALE } from '../../theme';
import { Button } from './button';

/** A word in a screen's top bar. It grows little with large text, to leave room for the title. */
export const BarButton = (props) => <Button compact kind="ghost" maxScale={BAR_SCALE} {...props} />;
