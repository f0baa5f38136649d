import type { ComponentType } from 'react';

import { watchConnection } from './api/connection';
import { App } from './App';
import { device, type Runtime, setRuntime } from './config/runtime';
import { startTranslating } from './i18n/i18n';
import { watchForDeletion } from './services/profile.service';
import { restoreSession } from './services/session.service';
import { useSessionStore } from './stores/session.store';

/** Gives the root component. The entry point decides which server and which device it gets. */
export function startApp(runtime: Runtime): ComponentType {
  setRuntime(runtime);
  reportCrashes();
  startTranslating();
  watchConnection();
  watchForDeletion();
  void restoreSession();
  return App;
}

function reportCrashes(): void {
  const { crashReports } = device();
  crashReports.start();
  useSessionStore.subscribe(({ session }) => crashReports.setUserId(session?.userId));
}
