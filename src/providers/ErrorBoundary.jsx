import { Component } from 'react';

import { CrashScreen } from '@/components/common/CrashScreen';

/** The router's own boundary would not cover the lock screen, which renders outside it. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
