import { useWindowDimensions } from 'react-native';

/** How much the reader has enlarged text: 2 is 200%. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A style that makes text follow that setting. A phone's text does so by itself. */
export const scaledText = () => null;
