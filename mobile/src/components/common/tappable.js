import { useRef } from 'react';
import { Platform, Pressable } from 'react-native';
import { dimmed, pressed } from '../../theme';
import { isSecondTap } from './secondTap';

const TICKED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/**
 * A Pressable that shows that it is pressed or disabled. A double tap presses it once, and it rests
 * while a promise from `onPress` is pending, unless quick presses are meant: it `repeats`.
 */
export function Tappable({
  role = 'button',
  repeats = TICKED_ROLES.includes(role),
  disabled,
  style,
  onPress,
  ...rest
}) {
  const working = useRef(false);

  async function press(event) {
    if (isSecondTap(event, { repeats }) || working.current) return;
    const work = onPress?.(event);
    if (repeats || !work?.then) return;
    working.current = true;
    try {
      await work;
    } finally {
      working.current = false;
    }
  }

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
      onPress={(event) => void press(event)}
      style={(state) => [style, state.pressed && pressed, disabled && dimmed]}
      {...(Platform.OS === 'web' && TICKED_ROLES.includes(role) && { onKeyDown })}
      {...rest}
    />
  );
}
