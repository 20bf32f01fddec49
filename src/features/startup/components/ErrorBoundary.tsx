import { Component, type ReactNode } from 'react';

import { FailureState, Screen } from '../../../shared';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <FailureState
          title="Something spilled"
          message="Redolent ran into a problem. Everything you have saved is still on this phone."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
