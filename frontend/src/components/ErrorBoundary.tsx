import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { useRestartApp } from '../contexts/RecoveryContext';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

function RecoveryScreen({ onBack }: { onBack?: () => void }) {
  const restartApp = useRestartApp();
  return (
    <Screen title={null} onBack={onBack}>
      <ErrorState error={null} onRetry={restartApp} />
    </Screen>
  );
}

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
    return <RecoveryScreen onBack={this.props.onBack} />;
  }
}
