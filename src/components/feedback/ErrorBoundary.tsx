import { Component, type ComponentType, type PropsWithChildren } from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  fallback: ComponentType<{ onRetry(): void }>;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    if (this.state.hasError) {
      return <Fallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return children;
  }
}
