import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

/** Decoration: the control around an icon carries the label. */
export function Icon({ size = 22, color = colors.text, ...rest }) {
  return <Ionicons aria-hidden size={size} color={color} {...rest} />;
}
