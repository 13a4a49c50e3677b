import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../frontend/src/App';
import { initializeFirebase } from '../../../frontend/src/services/firebaseApp';
import type { Adapters } from '../../../frontend/src/types/adapters';
import { setSignedInUser } from './fakeAuth';
import { ALICE, BOB, writeAccount } from './fixtures';
// Transformed now, because the app's lazy import would spend a query's timeout on it.
import '../../../frontend/src/navigation/SessionRoot';

type HostNode = string | { type: string; children: HostNode[] | null };

/** A string outside a Text element is an error on a phone, although a browser displays it. */
function reportBareStrings(nodes: HostNode | HostNode[] | null) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node === 'string') console.error(`String "${node}" is outside a Text element.`);
    else if (!node.type.includes('Text')) reportBareStrings(node.children);
  }
}

/** With no `adapters`, this is the production build. */
export function renderApp(adapters: Partial<Adapters> = {}) {
  initializeFirebase({
    apiUrl: 'https://api.invalid',
    firebaseApiKey: 'key',
    firebaseProjectId: 'project',
  });
  render(
    <Profiler
      id="app"
      onRender={(_id, phase) => phase !== 'mount' && reportBareStrings(screen.toJSON())}
    >
      <App adapters={{ platformSignIn: [], ...adapters }} />
    </Profiler>,
  );
}

export function renderMemberApp(adapters?: Partial<Adapters>) {
  writeAccount();
  setSignedInUser(ALICE.userId);
  renderApp(adapters);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Finds the tab by its label, because its role differs between iOS and Android. */
export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}( ·|$)`)));
}

export async function openChat() {
  await openTab('Chats');
  await pressControl(new RegExp(BOB.pseudonym));
}
