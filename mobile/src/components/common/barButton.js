import { Button } from './button';

/** A word in a screen's top bar. It grows little with large text, to leave room for the title. */
export const BarButton = (props) => <Button compact kind="ghost" maxScale={1.3} {...props} />;
