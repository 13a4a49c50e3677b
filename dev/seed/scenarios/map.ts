import { getPings } from '@carrel/backend/models/pings';
import { updateProfile } from '@carrel/backend/models/profiles';
import { hasErrorCode } from '@carrel/common/api/endpoint';
import { sendPingEndpoint } from '@carrel/common/api/map';
import { MINUTE_MS, SECOND_MS } from '@carrel/common/duration';
import { getDistanceKm, offsetPosition, type Position } from '@carrel/common/rules/grid';
import { registerCleanup } from '../../runner/shutdown';
import { getDeveloperPositionReference } from '../developerPosition';
import type { PersonClient } from '../personClient';
import type { Scenario } from '../scenario';

/** AGH University in Kraków, where the seeded logins study. */
const DEFAULT_CENTRE: Position = { lat: 50.066, lng: 19.919 };
const REGATHER_DISTANCE_KM = 2;
const STEP_INTERVAL_MS = 4 * SECOND_MS;
const WALK_RADIUS_KM = 0.3;
const WALK_PERIOD_MS = 20 * MINUTE_MS;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function moveTowards(position: Position, angle: number, distanceKm: number): Position {
  return offsetPosition(position, distanceKm * Math.cos(angle), distanceKm * Math.sin(angle));
}

/** People live on a spiral that reaches into every radius filter, and walk in circles. */
function getWalkPosition(centre: Position, personIndex: number): Position {
  const home = moveTowards(centre, personIndex * GOLDEN_ANGLE, 0.6 * 1.07 ** personIndex);
  const walkAngle = personIndex + (2 * Math.PI * Date.now()) / WALK_PERIOD_MS;
  return moveTowards(home, walkAngle, WALK_RADIUS_KM);
}

function logPingFailure(error: unknown): void {
  // A simulated person whom the developer has banned is refused, as they should be.
  if (!hasErrorCode(error, 'forbidden')) console.error(`Simulated ping failed: ${String(error)}`);
}

function startWalking(people: PersonClient[]): void {
  let centre: Position | undefined;
  let stepCount = 0;

  async function sendPing(personIndex: number): Promise<void> {
    if (!centre) return;
    const position = getWalkPosition(centre, personIndex);
    await people[personIndex]?.call(sendPingEndpoint, { position }).catch(logPingFailure);
  }

  async function gatherPeople(): Promise<void> {
    for (const [personIndex, { userId }] of people.entries()) {
      // A live ping would hold the person in their old cell for up to two minutes.
      await getPings().doc(userId).delete();
      await sendPing(personIndex);
    }
  }

  const unsubscribe = getDeveloperPositionReference().onSnapshot((snapshot) => {
    const position = snapshot.data() ?? DEFAULT_CENTRE;
    if (centre && getDistanceKm(centre, position) < REGATHER_DISTANCE_KM) return;
    centre = position;
    gatherPeople().catch(logPingFailure);
  });
  const timer = setInterval(() => void sendPing(stepCount++ % people.length), STEP_INTERVAL_MS);
  registerCleanup(() => {
    unsubscribe();
    clearInterval(timer);
  });
}

export const mapScenario: Scenario = {
  async seed({ people }) {
    const simulatedPeople = people.filter((person) => person.isSimulated);
    await Promise.all(
      simulatedPeople.map(({ userId }) => updateProfile(userId, { mapVisible: true })),
    );
  },

  simulate({ people }) {
    startWalking(people.filter((person) => person.isSimulated));
  },
};
