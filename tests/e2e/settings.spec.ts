import { getIdentity } from '@carrel/backend/models/identities';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createChat, createRevealedChat, sendMessage } from '../support/chats';
import { createMember, getProfile } from '../support/members';
import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

async function choosePhoto(page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 12: a deletion request signs out, and the partner sees "Deleted user"', async ({
  openApp,
}) => {
  const { alice, bob, connectionId } = await createRevealedChat();
  await sendMessage(alice, connectionId, 'Goodbye');
  const [alicePage, bobPage] = await Promise.all([
    openApp(alice, '/settings'),
    openApp(bob, `/chat/${connectionId}`),
  ]);
  await expect(bobPage.getByTestId('chat-title')).toHaveAccessibleName(alice.realName);

  await getButton(alicePage, 'Delete my account').click();
  await getButton(alicePage, 'Delete').click();
  await expect(getButton(alicePage, 'Create account')).toBeVisible();
  await expect(bobPage.getByTestId('chat-title')).toHaveAccessibleName('Deleted user');
  await expect(bobPage.getByTestId('message')).toHaveAccessibleName(/^Deleted user/);
});

test('"Download my data" saves one JSON file', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings');
  const download = page.waitForEvent('download');
  await getButton(page, 'Download my data').click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    email: member.email,
    identity: { realName: member.realName },
  });
});

test('a block closes the chat on both devices', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat();
  const pages = await Promise.all(
    [alice, bob].map((member) => openApp(member, `/chat/${connectionId}`)),
  );
  for (const label of ['Block or report', 'Block', 'Block'])
    await getButton(pages[0], label).click();
  for (const page of pages) await expect(getText(page, 'This chat has ended.')).toBeVisible();
});

test('a sideways 12-megapixel photo comes out upright', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/you/identity');
  const image = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } });
  await choosePhoto(page, await image.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  await expect(getButton(page, 'Delete')).toBeVisible();
  const { photoUrl } = await getIdentity(member.userId);
  expect(await sharp(Buffer.from(photoUrl.split(',')[1], 'base64')).metadata()).toMatchObject({
    width: 300,
    height: 400,
  });
});

test('a file that is no image is refused with its cause', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/you/identity');
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText("This file isn't a photo");
});

test('leaving an editor with changes asks first', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/you');
  await getButton(page, 'Goals').click();
  await getField(page, 'About me').fill('Unsaved');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'You', exact: true })).toBeVisible();
});

test('a mentor saves expertise and capacity', async ({ openApp }) => {
  const mentor = await createMember({ role: 'mentor' });
  const page = await openApp(mentor, '/you/mentoring');
  await getField(page, 'People I can take on').fill('3');
  await page.getByRole('checkbox', { name: 'Scholarships' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => getProfile(mentor))
    .toMatchObject({ capacity: 3, expertise: ['scholarships'] });
});
