import { Image } from 'expo-image';
import logo from '../../../assets/logo.png';

export function Logo({ size }) {
  return (
    <Image aria-hidden accessibilityLabel="" source={logo} style={{ width: size, height: size }} />
  );
}
