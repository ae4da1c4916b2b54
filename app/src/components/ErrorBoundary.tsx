import { Component, type ReactNode } from 'react';

import { EmptyState } from './states';

interface ErrorBoundaryProps {
  /** Puts a page around the failure's message. */
  frame: (message: ReactNode) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return this.props.frame(
      <EmptyState
        icon="alert-circle"
        title="Something went wrong"
        hint="This screen could not be shown. What you saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
