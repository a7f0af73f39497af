import '@/src/services/polyfills';
import '../global.css';
import '@/src/i18n/i18n';
import '@/src/tracking/position-task';
import { registerRootComponent } from 'expo';
import { setAppEntry, type AppEntry } from '@/src/services/app-entry';
import { startCrashReports } from '@/src/services/crash-reports';
import { App } from './App';
import { prepareFirstScreen } from './startup';

export function registerApp(entry: AppEntry): void {
  setAppEntry(entry);
  startCrashReports(entry.config.sentryDsn);
  void prepareFirstScreen();
  registerRootComponent(App);
}
