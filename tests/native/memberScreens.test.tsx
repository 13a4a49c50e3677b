import {
  addressStatusEndpoint,
  sendAddressConfirmationEndpoint,
} from '@carrel/common/api/accounts';
import { listMatchesEndpoint } from '@carrel/common/api/matches';
import { leaderboardEndpoint } from '@carrel/common/api/progress';
import { partnerIdentityEndpoint } from '@carrel/common/api/reveal';
import { buildEmptyProgress } from '@carrel/common/entities/progress';
import * as xpRules from '@carrel/common/rules/xp';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { mockEndpoint } from './support/fakeApiClient';
import { writeDocument } from './support/fakeFirestore';
import { ALICE, BOB, writeChat } from './support/fixtures';
import { fillField, openChat, openTab, pressControl, renderMemberApp } from './support/renderApp';

const PROGRESS_PATH = `progress/${ALICE.userId}`;

function writeRevealAward() {
  writeDocument(
    PROGRESS_PATH,
    xpRules.applyAward(buildEmptyProgress(ALICE.userId), 'reveal', new Date()),
  );
}

test('Matches shows a suggested person', async () => {
  const breakdown = { goals: 60, roles: 20, university: 10, language: 10 };
  mockEndpoint(listMatchesEndpoint, () => ({ matches: [{ card: BOB, score: 100, breakdown }] }));
  renderMemberApp();
  expect(await screen.findByText(BOB.pseudonym)).toBeOnTheScreen();
});

test("You shows the member's pseudonym", async () => {
  renderMemberApp();
  await openTab('You');
  expect(await screen.findByText(ALICE.pseudonym)).toBeOnTheScreen();
});

test('Settings sends the confirmation link for an unconfirmed address', async () => {
  mockEndpoint(addressStatusEndpoint, () => ({ isConfirmed: false }));
  mockEndpoint(sendAddressConfirmationEndpoint, () => ({}));
  renderMemberApp();
  await openTab('You');
  await pressControl('Settings');
  await pressControl(/^Confirm your address/);
  const toast = await screen.findByTestId('toast', { includeHiddenElements: true });
  expect(toast).toHaveTextContent('We e-mailed you a link.');
});

test('a withdrawn request still shows its note and the safety menu', async () => {
  writeChat({
    userA: BOB.userId,
    userB: ALICE.userId,
    state: 'ended',
    closedBy: BOB.userId,
    acceptedAt: null,
    requestNote: 'An unkind note',
    requestExpiresAt: new Date('2999-01-01'),
  });
  renderMemberApp();
  await openTab('Chats');
  await pressControl('Requests');
  expect(await screen.findByText('An unkind note')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block or report' })).toBeOnTheScreen();
});

test.each(['Settings', 'What others see', 'Avatar', 'Real name and photo'])(
  '%s opens from You',
  async (name) => {
    renderMemberApp();
    await openTab('You');
    await pressControl(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

describe('chat', () => {
  beforeEach(() => {
    writeChat();
    renderMemberApp();
  });

  async function revealIdentities() {
    mockEndpoint(partnerIdentityEndpoint, () => ({
      identity: { realName: 'Bob Brzezinski', photoUrl: null },
    }));
    await openChat();
    await screen.findByLabelText('Message');
    act(() => writeChat({ messageCount: 50, revealedAt: new Date() }));
  }

  test('Chats shows the last message', async () => {
    await openTab('Chats');
    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  });

  test('a typed message is sent', async () => {
    await openChat();
    await fillField('Message', 'Hello');
    await pressControl('Send');
    expect(await screen.findByLabelText(/Hello.*Sent/)).toBeOnTheScreen();
  });

  test('a reveal plays its animation', async () => {
    await revealIdentities();
    expect(await screen.findByText('Nice to meet you')).toBeOnTheScreen();
  });

  test('a celebration is announced only after the reveal closes', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    await revealIdentities();
    await screen.findByText('Nice to meet you');
    act(writeRevealAward);
    expect(announce).not.toHaveBeenCalledWith('+30 XP · Reveal');
    await pressControl('Keep chatting');
    expect(announce).toHaveBeenCalledWith('+30 XP · Reveal');
  });
});

describe('Progress', () => {
  beforeEach(async () => {
    writeRevealAward();
    renderMemberApp();
    await pressControl('Level 1');
  });

  test('the overview shows the XP to the next level', async () => {
    expect(await screen.findByText('20 XP to the next level')).toBeOnTheScreen();
  });

  test('a locked achievement shows its progress', async () => {
    await pressControl('Achievements', 'tab');
    expect(await screen.findByRole('progressbar', { name: 'Open book' })).toHaveAccessibilityValue({
      now: 1,
      max: 10,
    });
  });

  test('the leaderboard shows its entries', async () => {
    mockEndpoint(leaderboardEndpoint, () => ({
      entries: [{ ...BOB, rank: 1, xp: 90, isOwn: false }],
      ownEntry: null,
    }));
    await pressControl('Leaderboard', 'tab');
    expect(await screen.findByLabelText('Rank 1 · Amber Otter · Mentor · 90 XP')).toBeOnTheScreen();
  });
});

describe('a crash in a screen', () => {
  const stopCrashing = () => jest.spyOn(xpRules, 'getDayXp').mockRestore();

  afterEach(stopCrashing);

  beforeEach(async () => {
    jest.spyOn(xpRules, 'getDayXp').mockImplementation(() => {
      throw new Error('Injected render failure.');
    });
    renderMemberApp();
    await pressControl('Level 1');
    // React has logged the expected crash.
    jest.mocked(console.error).mockClear();
  });

  test('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
  });

  test('is recovered by "Try again"', async () => {
    stopCrashing();
    await pressControl('Try again');
    expect(await screen.findByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
  });
});
