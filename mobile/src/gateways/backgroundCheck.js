// What the system runs now and then while the app is closed. It starts no store and opens no socket,
// since either would count as a visit.
import { BackgroundTaskResult } from 'expo-background-task';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { env } from '../env';
import { startLanguage } from '../language';
import { createHttp } from './http';
import { localNotifications } from './localNotifications';
import { tokenVault } from './token';

export function defineBackgroundCheck(serverUrl = env.serverUrl) {
  localNotifications.defineCheck(async () => {
    const [token] = await Promise.all([tokenVault.read(), startLanguage()]);
    const { data, error } = await createHttp(serverUrl).request({ path: '/notifications', token });
    if (data) await localNotifications.announce(data.items);
    else if (error.code === 'unauthorized') await localNotifications.stopChecks();
    return data ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}

/** A system may launch the whole app unseen for a check. This one starts only once someone opens it. */
export const onceOpened = (App) =>
  function Opened() {
    const [opened, setOpened] = useState(AppState.currentState !== 'background');
    useEffect(() => {
      const look = () => AppState.currentState !== 'background' && setOpened(true);
      look();
      const subscription = AppState.addEventListener('change', look);
      return () => subscription.remove();
    }, []);
    return opened ? <App /> : null;
  };
