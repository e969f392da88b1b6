import { Component, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  renderFallback: (resetError: () => void) => ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
