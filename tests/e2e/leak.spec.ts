import { getIdentity } from '@carrel/backend/models/identities';
import { requestRevealEndpoint } from '@carrel/common/api/reveal';
import { createParticipants, exerciseBeforeReveal } from '../support/exercises';
import { getPrivateText } from '../support/exercises/connections';
import { getButton, getText, openTab, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { recordResponses } from './support/recordResponses';

test('nothing that reaches the partner identifies a person before the reveal; after it, the name does', async ({
  openDevice,
}) => {
  test.slow();
  const participants = await createParticipants({ realName: 'Zenobia Quill', birthYear: 1987 });
  const { student, professor, connectionId } = participants;
  const page = await openDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 42.36, longitude: -71.092 },
  });
  const getBrowserText = await recordResponses(page);
  await page.goto(`/chat/${connectionId}`);
  await signIn(page, professor);

  // The browser's listeners record every feature's documents; the exercises' replies are added.
  const replies = [];
  async function callAndRecord(endpoint, input) {
    const reply = await professor.call(endpoint, input);
    replies.push(reply);
    return reply;
  }
  const getReceivedText = () => getBrowserText() + JSON.stringify(replies);
  await exerciseBeforeReveal({ ...participants, professor: { ...professor, call: callAndRecord } });
  await expect(getText(page, 'Waiting for them')).toBeVisible();
  await page.getByTestId('chat-title').click();
  await getButton(page, 'Open chat').click();
  await getButton(page, 'Back').click();
  for (const tab of ['Map', 'Coach', 'You', 'Chats']) {
    await openTab(page, tab);
    await expect(page.getByTestId('loading').filter({ visible: true })).toHaveCount(0);
  }

  const { photoUrl } = await getIdentity(student.userId);
  const privateValues = {
    name: 'Zenobia',
    photo: photoUrl.slice(1000, 1060),
    address: student.email,
  };
  const listLeaks = () => [
    ...Object.keys(privateValues).filter((kind) => getReceivedText().includes(privateValues[kind])),
    ...(/"1987"|:\s*1987\b|"2005-01-01/.test(getReceivedText()) ? ['birth year'] : []),
  ];
  expect(getBrowserText()).toContain(getPrivateText(student));
  expect(listLeaks()).toEqual([]);

  await student.call(requestRevealEndpoint, { connectionId });
  await expect.poll(listLeaks).toEqual(['name', 'photo']);
});
