import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { ErrorState } from './ErrorState';

/** Replaces a subtree that threw while rendering with a recovery screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <ErrorState error={null} onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
