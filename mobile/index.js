import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './src/gateways/crash';

startCrashReports();
registerRootComponent(App);
