import { Component, type ReactNode } from 'react';

import { clearCache } from '../../api/storedCache';
import { device } from '../../config/runtime';
import { CrashScreen } from './CrashScreen';

interface State {
  hasCrashed: boolean;
}

/** Catches an error thrown while drawing, which would otherwise close the app. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    device().crashReports.report(error);
  }

  private async startAgain(): Promise<void> {
    // If a cached reply was the cause, the same screen would crash again before it could refresh.
    await clearCache();
    this.setState({ hasCrashed: false });
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onStartAgain={() => this.startAgain()} />;
  }
}
