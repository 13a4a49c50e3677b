import { readDocument } from '@carrel/backend/models/database';
import { getPings } from '@carrel/backend/models/pings';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { offsetPosition } from '@carrel/common/rules/grid';
import { createVisibleMember } from '../support/map';
import { createMember } from '../support/members';
import { getButton, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { buildLocationOptions, denyLocation, getPin } from './support/map';

// The tests share one database, so each uses a city of its own.

test('acceptance 10: with location denied, the map explains why and lists the university', async ({
  openApp,
}) => {
  const [viewer, peer] = await Promise.all([
    createMember({ universityId: 'uio.no' }),
    createMember({ universityId: 'uio.no' }),
  ]);
  const page = await openApp(viewer);
  await denyLocation(page);
  await openTab(page, 'Map');
  await expect(getText(page, 'The map needs your location')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByRole('heading', { name: /Oslo/ })).toBeVisible();
  await expect(getButton(page, new RegExp(`^${peer.pseudonym} · Student`))).toBeVisible();
});

test('a pin opens a mini card that sends a connection request', async ({ openApp }) => {
  const lisbon = { lat: 38.736, lng: -9.139 };
  const peer = await createVisibleMember(offsetPosition(lisbon, 2, 0));
  const page = await openApp(await createMember(), '/map', buildLocationOptions(lisbon));
  await getPin(page, peer).click();
  await getButton(page.getByRole('region', { name: peer.pseudonym }), 'Connect').click();
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Request sent')).toBeDisabled();
});

test('an open map gains a new pin and loses it after a block', async ({ openApp }) => {
  const nairobi = { lat: -1.28, lng: 36.816 };
  const viewer = await createMember();
  const page = await openApp(viewer, '/map', buildLocationOptions(nairobi));
  await expect(getButton(page, '0 people nearby')).toBeVisible();
  const peer = await createVisibleMember(offsetPosition(nairobi, -2, 0));
  await expect(getPin(page, peer)).toBeVisible();
  await peer.call(blockUserEndpoint, { userId: viewer.userId });
  // Shorter than the poll interval, so that only the change stamp can explain it.
  await expect(getPin(page, peer)).toBeHidden({ timeout: 45_000 });
});

test('the switch in Settings shares a rounded position until it is turned off', async ({
  openApp,
}) => {
  const member = await createMember();
  const findPing = () => readDocument(getPings().doc(member.userId));
  const page = await openApp(
    member,
    '/settings',
    buildLocationOptions({ lat: -12.06942, lng: -77.07961 }),
  );
  const visibilitySwitch = page.getByRole('switch', { name: 'Show me on the map' });
  await visibilitySwitch.click();
  await expect.poll(findPing).toMatchObject({ lat: -12.069, lng: -77.08 });
  await visibilitySwitch.click();
  await expect.poll(findPing).toBeUndefined();
});

test('dragging moves the map, and the recentre button moves it back', async ({ openApp }) => {
  const page = await openApp(
    await createMember(),
    '/map',
    buildLocationOptions({ lat: -36.852, lng: 174.769 }),
  );
  const ownMarker = page.getByRole('img', { name: 'Your position' });
  const getMarkerX = async () => (await ownMarker.boundingBox()).x;
  const initialX = await getMarkerX();
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 5 });
  await page.mouse.up();
  await expect.poll(getMarkerX).toBeCloseTo(initialX + 100, 0);
  await getButton(page, 'Centre on me').click();
  await expect.poll(getMarkerX).toBeCloseTo(initialX, 0);
});

// The production build has no MapView, so there the person is a list row instead of a pin.
test('a wider radius shows a person further away', { tag: '@production' }, async ({ openApp }) => {
  const seoul = { lat: 37.46, lng: 126.952 };
  const peer = await createVisibleMember(offsetPosition(seoul, 10, 0));
  const page = await openApp(await createMember(), '/map', buildLocationOptions(seoul));
  await expect(getText(page, /Nobody nearby/)).toBeVisible();
  await page.getByRole('radio', { name: '25 km' }).click();
  await expect(getButton(page, new RegExp(`^${peer.pseudonym} · Student`))).toBeVisible();
});
