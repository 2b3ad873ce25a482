import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH } from '../../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';

export function IconButton({ icon, label, color = colors.brandDark, size = 24, style, ...rest }) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} color={color} />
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
