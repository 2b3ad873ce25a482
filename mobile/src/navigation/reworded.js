import { Fragment } from 'react';
import { useReader } from '../language';

function Reworded({ children }) {
  return <Fragment key={useReader().language}>{children}</Fragment>;
}

/**
 * A navigator's `screenLayout`. Screens read the language as they draw, so a new one draws them
 * afresh. The tabs are a navigator, which would lose its place, and do the same for their own.
 */
export const reworded = ({ route, children }) =>
  route.name === 'Tabs' ? children : <Reworded>{children}</Reworded>;
