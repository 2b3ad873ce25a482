// Toasts rise above whatever a screen keeps at its foot, however tall its words have made it.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { watched } from '../../deviceSettings';

const tops = new Map();
const highest = watched(null);
const publish = () => highest.set(tops.size ? Math.min(...tops.values()) : null);

/** How far down the window the highest of them begins, or null where the screen has none. */
export const useToastFloor = highest.useValue;

/** A View that no toast covers while its screen is in front. */
export function ToastFloor({ onLayout, ...rest }) {
  const view = useRef(null);
  const inFront = useRef(false);

  const measure = useCallback(() => {
    view.current?.measureInWindow((x, y, width, height) => {
      if (!inFront.current || !height) return;
      tops.set(view, y);
      publish();
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      inFront.current = true;
      measure();
      return () => {
        inFront.current = false;
        tops.delete(view);
        publish();
      };
    }, [measure]),
  );

  return (
    <View
      ref={view}
      onLayout={(event) => {
        measure();
        onLayout?.(event);
      }}
      {...rest}
    />
  );
}
