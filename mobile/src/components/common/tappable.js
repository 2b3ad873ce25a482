import { Platform, Pressable } from 'react-native';
import { dimmed, pressed } from '../../theme';

const TICKED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** A Pressable that shows that it is pressed or disabled. */
export function Tappable({ role = 'button', disabled, style, onPress, ...rest }) {
  // react-native-web answers the space bar on buttons only.
  const onKeyDown = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={(state) => [style, state.pressed && pressed, disabled && dimmed]}
      {...(Platform.OS === 'web' && TICKED_ROLES.includes(role) && { onKeyDown })}
      {...rest}
    />
  );
}
