import { ScrollView } from 'react-native';

const KEEP_PLACE = { minIndexForVisible: 1 };

/** Keeps the rows in view still while others come and go above. Its first child is no row. */
export const SteadyScrollView = ({ firstKey: _, ...props }) => (
  <ScrollView maintainVisibleContentPosition={KEEP_PLACE} {...props} />
);
