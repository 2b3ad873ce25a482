import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { watched } from '../../deviceSettings';
import { COLUMN_WIDTH } from '../../theme';

const LEAST_FOR_TWO = 900;
const TWO_COLUMNS = 1200;

const width = watched(COLUMN_WIDTH);

/** The most that the app takes of a wide window. */
export const useColumnWidth = width.useValue;

/** Whether the window has room for two columns. If so, the app widens while this screen is in front. */
export function useTwoColumns() {
  const fits = useWindowDimensions().width >= LEAST_FOR_TWO;
  useFocusEffect(
    useCallback(() => {
      if (!fits) return undefined;
      width.set(TWO_COLUMNS);
      return () => width.set(COLUMN_WIDTH);
    }, [fits]),
  );
  return fits;
}
