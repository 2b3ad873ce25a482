import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme';

/** Decoration: the control around an icon carries the label. */
export function Icon({ size = 22, color, ...rest }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden size={size} color={color ?? colors.text} {...rest} />;
}
