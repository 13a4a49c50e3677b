import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** Replaces a subtree that threw while rendering with a recovery screen. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onBack?: () => void }>,
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title={null} onBack={this.props.onBack}>
        <ErrorState error={null} onRetry={() => this.setState({ hasCrashed: false })} />
      </Screen>
    );
  }
}
