import {
  checkEligibilityEndpoint,
  createAccountEndpoint,
  publicSettingsEndpoint,
  suggestPseudonymsEndpoint,
} from '@carrel/common/api/accounts';
import { searchUniversitiesEndpoint } from '@carrel/common/api/universities';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPlatformSignIn } from '../../frontend/src/services/platformSignIn';
import { mockEndpoint } from './support/fakeApiClient';
import { setSignedInUser } from './support/fakeAuth';
import { ALICE, writeAccount } from './support/fixtures';
import { fillField, pressControl, renderApp } from './support/renderApp';

function mockOnboardingEndpoints() {
  mockEndpoint(publicSettingsEndpoint, () => ({
    minimumAge: 13,
    contactEmail: 'help@example.com',
  }));
  mockEndpoint(checkEligibilityEndpoint, () => ({}));
  mockEndpoint(searchUniversitiesEndpoint, () => ({
    universities: [{ id: 'ox.ac.uk', name: 'University of Oxford', countryCode: 'GB' }],
  }));
  mockEndpoint(suggestPseudonymsEndpoint, () => ({ pseudonyms: [ALICE.pseudonym] }));
  mockEndpoint(createAccountEndpoint, () => {
    writeAccount();
    return {};
  });
}

test('Welcome shows the tagline', async () => {
  renderApp();
  expect(await screen.findByText('Goals first. Names later.')).toBeOnTheScreen();
});

test('sign-in offers Apple on iOS only', async () => {
  renderApp({
    platformSignIn: createPlatformSignIn({ googleClientId: 'id', appleClientId: 'id' }),
  });
  await pressControl('Sign in');
  await screen.findByText('Continue with Google');
  expect(screen.queryAllByText('Continue with Apple')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('signing in opens Matches', async () => {
  writeAccount();
  renderApp();
  await pressControl('Sign in');
  await fillField('E-mail', 'alice@example.com');
  await fillField('Password', 'correct horse battery');
  await pressControl('Sign in');
  expect(await screen.findByRole('heading', { name: 'Matches' })).toBeOnTheScreen();
});

test('the four onboarding steps lead to Matches', async () => {
  mockOnboardingEndpoints();
  setSignedInUser(ALICE.userId);
  renderApp();
  await fillField('Birth year', '2000');
  await pressControl('I accept the community rules', 'checkbox');
  await pressControl('Next');
  await fillField('Search', 'oxford');
  await pressControl('University of Oxford', 'radio');
  await pressControl('Next');
  await pressControl('Study partner', 'checkbox');
  await pressControl('Next');
  await screen.findByText(ALICE.pseudonym);
  await pressControl('Finish');
  expect(await screen.findByRole('heading', { name: 'Matches' })).toBeOnTheScreen();
});
