import { getButton, getField, getText, openTab, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';
import { signUp } from './support/onboarding';

// Uses the screens only, so that it also runs against the production entry points.
test(
  'two people sign up, match, exchange 50 messages and reveal',
  { tag: '@production' },
  async ({ openDevice }) => {
    const [alice, bob] = await Promise.all([openDevice(), openDevice()]);
    const bobPseudonym = await signUp(bob, { university: 'agh', goal: 'Dentistry' });
    await expect(getButton(bob, 'Find more people')).toBeVisible();
    await signUp(alice, { university: 'sao paulo', goal: 'Dentistry' });

    await getButton(
      alice.getByTestId('match-card').filter({ hasText: bobPseudonym }),
      'Connect',
    ).click();
    await getButton(alice, 'Send request').click();
    await openTab(bob, 'Chats');
    await getButton(bob, 'Requests').click();
    await getButton(bob, 'Accept').click();
    await openTab(alice, 'Chats');
    await getText(alice, bobPseudonym).click();

    for (let index = 0; index < 25; index++)
      await Promise.all([alice, bob].map((page) => typeAndSend(page, `Line ${index}`)));
    for (const [page, realName, action] of [
      [alice, 'Alice Abernathy', 'Request'],
      [bob, 'Bob Brzezinski', 'Accept'],
    ] as const) {
      await getButton(page, 'Reveal').click();
      await getButton(page, 'Real name and photo').click();
      await getField(page, 'Real name').fill(realName);
      await getButton(page, 'Save').click();
      await getButton(page, 'Reveal').click();
      await getButton(page, action).click();
    }
    await expect(alice.getByTestId('revealed-name')).toHaveText([
      'Alice Abernathy',
      'Bob Brzezinski',
    ]);
    await expect(bob.getByTestId('revealed-name')).toHaveText([
      'Bob Brzezinski',
      'Alice Abernathy',
    ]);
  },
);
