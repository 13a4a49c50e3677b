import type { Route } from '../http/route';

/** The app's reachability probe. It touches no data, so it needs no rate limit. */
export const healthRoute: Route = {
  method: 'get',
  path: '/health',
  handle(_context, _request, response) {
    response.status(204).end();
    return Promise.resolve();
  },
};
