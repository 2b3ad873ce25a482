import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { deviceSetting } from '../../deviceSettings';
import { holdScheme, paintWindow } from '../../gateways/windowTheme';
import { THEMES } from '../../theme';

/** Null follows the system. public/firstPaint.js reads the same row. */
export const themeChoice = deviceSetting('theme', Object.keys(THEMES));

/** The theme in force. Null until the choice is read, since a guess could flash the wrong one. */
export function useChosenTheme() {
  const choice = themeChoice.useValue();
  const system = useColorScheme();
  const theme = choice === undefined ? null : (THEMES[choice ?? system] ?? THEMES.light);

  useEffect(() => void themeChoice.load(), []);
  useLayoutEffect(() => {
    if (choice !== undefined) holdScheme(choice);
  }, [choice]);
  useLayoutEffect(() => {
    if (theme) paintWindow(theme);
  }, [theme]);

  return theme;
}
