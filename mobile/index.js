import { registerRootComponent } from 'expo';
import App from './App';
import { defineBackgroundCheck, onceOpened } from './src/gateways/backgroundCheck';
import { startCrashReports } from './src/gateways/crash';

startCrashReports();
defineBackgroundCheck();
registerRootComponent(onceOpened(App));
