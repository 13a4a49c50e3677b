import { listPinsEndpoint, listUniversityMembersEndpoint } from '@carrel/common/api/map';
import { planMeetupEndpoint } from '@carrel/common/api/meetups';
import { VENUES } from '@carrel/common/venues';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MapView } from '../../dev/app/map/MapView';
import { getCurrentPosition, getLocationPermission } from '../../frontend/src/services/location';
import { mockEndpoint } from './support/fakeApiClient';
import { BOB, writeChat } from './support/fixtures';
import { openChat, openTab, pressControl, renderMemberApp } from './support/renderApp';

jest.mock('../../frontend/src/services/location');

beforeEach(() => {
  jest.mocked(getLocationPermission).mockResolvedValue('granted');
  jest.mocked(getCurrentPosition).mockResolvedValue({ lat: 51.754, lng: -1.254 });
  mockEndpoint(listPinsEndpoint, () => ({
    pins: [{ card: BOB, cell: { lat: 51.763, lng: -1.254 }, distanceKm: 1 }],
    stampPaths: [],
  }));
});

test('with no MapView, nearby people are a list', async () => {
  renderMemberApp();
  await openTab('Map');
  expect(await screen.findByText(BOB.pseudonym)).toBeOnTheScreen();
});

test('with a MapView, a pin opens a card with Connect', async () => {
  renderMemberApp({ MapView });
  await openTab('Map');
  const mapView = await waitFor(() => screen.UNSAFE_getByType(MapView));
  fireEvent(mapView.children[0], 'layout', {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });
  await pressControl(new RegExp(BOB.pseudonym));
  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

test('with location denied, the map falls back to the university list', async () => {
  jest.mocked(getLocationPermission).mockResolvedValue('denied');
  mockEndpoint(listUniversityMembersEndpoint, () => ({ cards: [BOB], hasMore: false }));
  renderMemberApp();
  await openTab('Map');
  await screen.findByText('The map needs your location');
  expect(await screen.findByText(BOB.pseudonym)).toBeOnTheScreen();
});

test("the meetup planner offers the platform's date picker", async () => {
  const [{ name, lat, lng }] = VENUES;
  jest.mocked(getCurrentPosition).mockResolvedValue({ lat, lng });
  mockEndpoint(planMeetupEndpoint, () => ({ partnerArea: null }));
  writeChat({ revealedAt: new Date() });
  renderMemberApp();
  await openChat();
  await pressControl('Meetup');
  await pressControl(name);
  // Android shows a button that opens the system's dialog.
  const findPicker = Platform.OS === 'android' ? screen.findByHintText : screen.findByLabelText;
  expect(await findPicker('Date')).toBeOnTheScreen();
});
