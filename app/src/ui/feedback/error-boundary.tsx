import { Component, type ReactNode } from 'react';
import { Screen } from '../layout/screen';
import { ErrorState } from './states';

/** Keeps a crash inside one screen, with its way back still working. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Error">
        <ErrorState
          title="This screen could not be shown"
          message="The rest of the app still works."
          onRetry={() => this.setState({ crashed: false })}
        />
      </Screen>
    );
  }
}
