import { useTextScale } from './textScale';

const LARGE = 1.5;

/** Whether text is so large that what usually sits side by side should stack. */
export const useLargeText = () => useTextScale() >= LARGE;
