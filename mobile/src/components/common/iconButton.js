import { StyleSheet } from 'react-native';
import { radius, TOUCH, useTheme } from '../../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';

export function IconButton({ icon, label, color, size = 24, style, ...rest }) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} color={color ?? colors.brandDark} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
