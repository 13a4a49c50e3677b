import { createChat } from '../support/chats';
import { readCatalogue } from '../support/catalogues';
import { createAuthUser, createMember, getBirthYear, PASSWORD } from '../support/members';
import { getButton, getField, getText } from './support/actions';
import { auditLayout, LAYOUT_LANGUAGES, SMALL_VIEWPORT } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test("the first language is the device's, and only its catalogue is downloaded", async ({
  openDevice,
}) => {
  const page = await openDevice({ locale: 'pt-BR' });
  const catalogueNames = [];
  page.on('request', (request) =>
    catalogueNames.push(...(request.url().match(/(?<=\/web\/)[a-z]{2,3}(?=-)/) ?? [])),
  );
  await page.goto('/');
  await expect(getText(page, readCatalogue('pt')['auth.tagline'])).toBeVisible();
  expect(catalogueNames).toEqual(['pt']);
});

test('a language found by search applies at once', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings');
  await getButton(page, 'Language').click();
  await getField(page, 'Search').fill('cestina');
  await page.getByRole('radio', { name: 'Čeština' }).click();
  await expect(
    page.getByRole('heading', { name: readCatalogue('cs')['settings.title'] }),
  ).toBeVisible();
});

test("goals can be searched in one's own language", async ({ openApp }) => {
  const page = await openApp(await createMember({ language: 'pl' }), '/you/goals');
  await getField(page, readCatalogue('pl')['common.search']).fill('muzy');
  await expect(page.getByRole('checkbox', { name: 'Muzyka' })).toBeVisible();
});

test('Arabic mirrors the layout on an English device, and "0/50" keeps its order', async ({
  openApp,
}) => {
  const { alice, connectionId } = await createChat({ language: 'ar' });
  const page = await openApp(alice, `/chat/${connectionId}`);
  await expect(page.getByTestId('reveal-progress')).toBeVisible();
  const backButton = await getButton(page, readCatalogue('ar')['common.back']).boundingBox();
  expect(backButton.x).toBeGreaterThan(page.viewportSize().width / 2);

  const characterOffsets = await page.getByTestId('reveal-progress').evaluate(({ firstChild }) =>
    [1, 2, 3, 4].map((index) => {
      const range = document.createRange();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(characterOffsets).toEqual(characterOffsets.toSorted((first, second) => first - second));
});

// These screens have no profile whose language an audit could switch.
for (const language of LAYOUT_LANGUAGES) {
  test(`audit: sign-in and onboarding fit 320 px in ${language}`, async ({ openDevice }) => {
    const strings = readCatalogue(language);
    const page = await openDevice({ locale: language, viewport: SMALL_VIEWPORT });
    async function auditThenPress(name: string, buttonKey: string) {
      await expect(getButton(page, strings[buttonKey])).toBeEnabled();
      await auditLayout(page, `${name}-${language}`);
      await getButton(page, strings[buttonKey]).click();
    }

    await page.goto('/');
    await auditThenPress('welcome', 'auth.signUp');
    await auditThenPress('sign-up', 'common.back');
    await getButton(page, strings['auth.signIn']).click();
    await auditThenPress('sign-in', 'auth.forgotPassword');
    await auditThenPress('forgot-password', 'common.back');
    await getField(page, strings['auth.email']).fill((await createAuthUser()).email);
    await getField(page, strings['auth.password']).fill(PASSWORD);
    await getButton(page, strings['auth.signIn']).click();
    await getField(page, strings['onboarding.birthYear']).fill(String(getBirthYear(15)));
    await page.getByRole('checkbox').click();
    await auditThenPress('onboarding-role', 'common.next');
    await page.getByRole('radio', { name: strings['profile.stillAtSchool'] }).click();
    await auditThenPress('onboarding-university', 'common.next');
    await auditThenPress('onboarding-goals', 'onboarding.addLater');
    await auditThenPress('onboarding-avatar', 'onboarding.finish');
  });
}
