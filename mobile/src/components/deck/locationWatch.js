import { useLocationRevocation } from '../../store';

/** Draws nothing. It is mounted with the overlays, so that it watches on every screen. */
export default function LocationWatch() {
  useLocationRevocation();
  return null;
}
