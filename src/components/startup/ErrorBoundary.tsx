import { Component, type PropsWithChildren } from 'react';
import { StartupError } from './StartupError';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <StartupError kind="unexpected" onRetry={() => this.setState({ hasError: false })} />;
  }
}
