import { offsetPosition, snapToCell } from '@carrel/common/rules/grid';
import type { Page } from '@playwright/test';
import { createVisibleMember } from '../support/map';
import { createMember, VERIFIED } from '../support/members';
import { getButton, getText, openTab } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { buildLocationOptions, denyLocation, getPin } from './support/map';

const CAPE_TOWN = snapToCell({ lat: -33.93, lng: 18.44 });

function waitForPanel(page: Page, name: string) {
  return expect(page.getByRole('region', { name })).toBeInViewport({ ratio: 1 });
}

test('audit: map', async ({ openApp }) => {
  const createNeighbour = (northKm: number, eastKm: number, options = {}) =>
    createVisibleMember(offsetPosition(CAPE_TOWN, northKm, eastKm), options);
  const [mentor] = await Promise.all([
    createNeighbour(-1, 2.5, { role: 'mentor', profile: VERIFIED }),
    createNeighbour(-3.5, 0.5, { role: 'professor' }),
    createNeighbour(-2, -3),
    createNeighbour(-2, -3),
    createNeighbour(-2, -3),
    createNeighbour(6, 15),
  ]);
  const page = await openApp(await createMember(), '/map', buildLocationOptions(CAPE_TOWN));
  await expect(getButton(page, '5 people nearby')).toBeVisible();
  await expect(page.getByTestId('map')).toContainText('Cape Town');
  await auditScreen(page, 'map-pins');
  await getPin(page, mentor).click();
  await waitForPanel(page, mentor.pseudonym);
  await auditScreen(page, 'map-card');
  await getButton(page, 'Close').click();
  await getButton(page, 'People here: 3').click();
  await waitForPanel(page, 'People here: 3');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await getButton(page, '6 people nearby').click();
  await waitForPanel(page, '6 people nearby');
  await auditScreen(page, 'map-list');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Mentors' }).click();
  await expect(getButton(page, '1 person nearby')).toBeVisible();
  await getButton(page, 'Hidden').click();
  await auditScreen(page, 'map-visibility');
});

test('audit: map without location', async ({ openApp }) => {
  const [viewer, peer] = await Promise.all([
    createMember({ universityId: 'helsinki.fi' }),
    createMember({ universityId: 'helsinki.fi', role: 'professor' }),
  ]);
  const page = await openApp(viewer);
  await denyLocation(page);
  await openTab(page, 'Map');
  await expect(getButton(page, new RegExp(`^${peer.pseudonym} · Professor`))).toBeVisible();
  await auditScreen(page, 'map-denied');
  await getButton(page, 'Open Settings').click();
  await expect(getText(page, /address bar/)).toBeVisible();
});
