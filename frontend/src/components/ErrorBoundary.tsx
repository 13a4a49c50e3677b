import type { InitialState } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { useRecovery } from '../contexts/RecoveryContext';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface RecoveryProps {
  onBack?: () => void;
  getNavigationState?: () => InitialState;
}

function RecoveryScreen({ onBack, getNavigationState }: RecoveryProps) {
  const { restartApp } = useRecovery();
  return (
    <Screen title={null} onBack={onBack}>
      <ErrorState error={null} onRetry={() => restartApp(getNavigationState?.())} />
    </Screen>
  );
}

/** Replaces a subtree that threw while rendering with a recovery screen. */
export class ErrorBoundary extends Component<
  PropsWithChildren<RecoveryProps>,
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
    const { children, ...recoveryProps } = this.props;
    return this.state.hasCrashed ? <RecoveryScreen {...recoveryProps} /> : children;
  }
}
