import type { PushChannel } from '@carrel/common/pushChannel';
import type { CallTransport } from './callTransport';
import type { MapView } from './mapView';

export interface SignInProvider {
  name: 'Google' | 'Apple';
  /** Resolves to null when the person cancels. */
  requestToken: () => Promise<{ idToken: string; rawNonce?: string } | null>;
}

/** What an entry point provides. The app works without the optional adapters. */
export interface Adapters {
  platformSignIn: SignInProvider[];
  pushChannel?: PushChannel;
  callTransport?: CallTransport;
  MapView?: MapView;
}
