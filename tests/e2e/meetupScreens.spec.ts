import { checkInEndpoint, requestAreaEndpoint } from '@carrel/common/api/meetups';
import { createAcceptedMeetup, createEligibleChat, sendProposal } from '../support/meetups';
import { getBirthYear } from '../support/members';
import { getButton, getField, getText } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test('audit: meetup planner', async ({ openApp }) => {
  const { alice, connectionId } = await createEligibleChat();
  const page = await openApp(alice, `/plan-meetup/${connectionId}`, {
    permissions: ['geolocation'],
    geolocation: { latitude: 64.15, longitude: -21.94 },
  });
  await expect(getText(page, 'No listed place is close by')).toBeVisible();
  await auditScreen(page, 'meetup-planner-remote');
  await getButton(page, 'Ask for their area').click();
  await expect(getText(page, 'Waiting for them')).toBeVisible();
  await auditScreen(page, 'meetup-planner-waiting');
  await getButton(page, 'Choose a city').click();
  await auditScreen(page, 'meetup-cities');
  await getField(page, 'Search').fill('krakow');
  await getButton(page, 'Kraków').click();
  await auditScreen(page, 'meetup-planner');
  await getButton(page, 'Biblioteka Jagiellońska').click();
  await auditScreen(page, 'meetup-time');
});

test('audit: meetup refusal for a minor with an adult', async ({ openApp }) => {
  const minor = { birthYear: getBirthYear(15) };
  const { alice, connectionId } = await createEligibleChat(minor, { role: 'mentor' });
  const page = await openApp(alice, `/plan-meetup/${connectionId}`);
  await expect(getText(page, "an adult and someone under 18 can't meet")).toBeVisible();
  await auditScreen(page, 'meetup-refusal');
});

test('audit: meetup requests in the chat', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createEligibleChat();
  await alice.call(requestAreaEndpoint, { connectionId });
  const page = await openApp(bob, `/chat/${connectionId}`);
  await expect(getButton(page, 'Share area')).toBeVisible();
  await auditScreen(page, 'meetup-area-request');
  await sendProposal(alice, connectionId);
  await expect(page.getByTestId('meetup-card')).toBeVisible();
  await auditScreen(page, 'meetup-card');
  await page.getByTestId('meetup-card').click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await auditScreen(page, 'meetup-proposal');
});

test('audit: meetup check-in', async ({ openApp }) => {
  const { alice, bob, connectionId, meetupId, aliceCode, bobCode } = await createAcceptedMeetup();
  const page = await openApp(alice, `/meetup/${connectionId}`);
  await getField(page, 'Their code').fill(bobCode);
  await auditScreen(page, 'meetup-check-in');
  await getButton(page, 'Cancel meetup').click();
  await auditScreen(page, 'meetup-cancel');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Check in').click();
  await bob.call(checkInEndpoint, { meetupId, code: aliceCode });
  await expect(getButton(page, 'Finish meetup')).toBeVisible();
  await auditScreen(page, 'meetup-checked-in');
});
