import {
  listPinsEndpoint,
  listUniversityMembersEndpoint,
  sendPingEndpoint,
} from '@carrel/common/api/map';
import { defineRoute } from '../http/route';
import { recordPing } from '../models/pings';
import { listPins } from '../models/pins';
import { listUniversityMembers } from '../models/universityMembers';

export const mapRoutes = [
  defineRoute(sendPingEndpoint, ({ context, caller, input }) =>
    recordPing(caller, input.position, context.now),
  ),
  defineRoute(listPinsEndpoint, ({ context, caller, input }) =>
    listPins(caller, input, context.now),
  ),
  defineRoute(listUniversityMembersEndpoint, ({ context, caller, input }) =>
    listUniversityMembers(caller, input, context.now),
  ),
];
