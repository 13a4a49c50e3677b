import {
  acceptConnectionEndpoint,
  dismissRequestEndpoint,
  leaveConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { defineRoute } from '../http/route';
import { dismissRequest, leaveConnection } from '../models/connectionClosure';
import { acceptRequest, requestConnection } from '../models/connectionRequests';

export const connectionRoutes = [
  defineRoute(requestConnectionEndpoint, ({ context, caller, input }) =>
    requestConnection(context, caller, input),
  ),
  defineRoute(acceptConnectionEndpoint, ({ context, caller, input }) =>
    acceptRequest(context, caller.userId, input.connectionId),
  ),
  defineRoute(dismissRequestEndpoint, ({ context, caller, input }) =>
    dismissRequest(context, caller.userId, input.connectionId),
  ),
  defineRoute(leaveConnectionEndpoint, ({ context, caller, input }) =>
    leaveConnection(context, caller.userId, input.connectionId),
  ),
];
