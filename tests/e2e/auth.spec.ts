import { getAuth } from 'firebase-admin/auth';
import { createAuthUser, createMember, getBirthYear, getProfile } from '../support/members';
import { getButton, getField, getText, submitCredentials } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import { signUp, submitRoleStep } from './support/onboarding';

test('acceptance 1: a new account with no goals sees the empty state, and can add goals there', async ({
  openDevice,
}) => {
  const peer = await createMember({ goals: ['archaeology'] });
  const page = await openDevice();
  await signUp(page);
  await expect(getText(page, 'No matches yet, add more goals.')).toBeVisible();

  await getButton(page, 'Edit goals').click();
  await getField(page, 'Search').fill('archae');
  await page.getByRole('checkbox', { name: 'Archaeology' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, peer.pseudonym)).toBeVisible();
});

test('a wrong password shows inline and keeps the form', async ({ openDevice }) => {
  const { email } = await createMember();
  const page = await openDevice();
  await page.goto('/');
  await submitCredentials(page, 'Sign in', email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  await expect(getField(page, 'Password')).toHaveValue('wrong password');
});

test('a sign-in with capitals and spaces in the address lasts over a restart', async ({
  openApp,
}) => {
  const { email } = await createMember();
  const page = await openApp({ email: ` ${email.toUpperCase()} ` });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Matches' })).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`a first sign-in with ${provider} leads to onboarding`, async ({ openDevice }) => {
    const page = await openDevice();
    await page.goto('/');
    await getButton(page, 'Sign in').click();
    await getButton(page, `Continue with ${provider}`).click();
    await expect(getText(page, 'Step 1 of 4')).toBeVisible();
  });
}

test(
  'the link mailed over SMTP resets the password',
  { tag: '@production' },
  async ({ openDevice }) => {
    const { email } = await createMember();
    const page = await openDevice();
    await page.goto('/');
    await getButton(page, 'Sign in').click();
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send reset link').click();

    // The emulator's reset page takes the password as a parameter.
    const [resetUrl] = (await waitForMail(email)).text.match(/http\S+/);
    await fetch(`${resetUrl}&newPassword=new-password`);
    await page.reload();
    await submitCredentials(page, 'Sign in', email, 'new-password');
    await expect(page.getByRole('heading', { name: 'Matches' })).toBeVisible();
  },
);

test('someone under 13 is stopped and leaves no account', async ({ openApp }) => {
  const person = await createAuthUser();
  const page = await openApp(person);
  await submitRoleStep(page, String(getBirthYear(11)));
  await expect(getText(page, "You're not old enough for Carrel yet.")).toBeVisible();
  await expect(getAuth().getUser(person.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a birth year can be typed in Arabic-Indic digits', async ({ openApp }) => {
  const page = await openApp(await createAuthUser());
  await submitRoleStep(page, '٢٠٠٠');
  await expect(getText(page, 'Step 2 of 4')).toBeVisible();
});

test('deleting the Auth record outside the app starts the deletion of the account', async () => {
  const member = await createMember();
  await getAuth().deleteUser(member.userId);
  await expect.poll(() => getProfile(member)).toMatchObject({ status: 'deleting' });
});
