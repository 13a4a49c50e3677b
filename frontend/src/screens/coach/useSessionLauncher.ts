import type { reviewResumeEndpoint } from '@carrel/common/api/coach';
import type { Endpoint } from '@carrel/common/api/endpoint';
import type { UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import type { CoachRoutes } from '../../navigation/stacks/coach';

export interface SessionLauncher<Input> {
  creation: UseMutationResult<{ sessionId: string }, Error, Input>;
  openSession: (sessionId: string) => void;
}

/** A new session opens by itself only while its tab is in view; otherwise it joins the history. */
export function useSessionLauncher<Request extends z.ZodType>(
  endpoint: Endpoint<Request, typeof reviewResumeEndpoint.reply>,
  routeName: keyof CoachRoutes,
  isTabSelected: boolean,
): SessionLauncher<z.input<Request>> {
  const navigation = useAppNavigation();
  const openSession = (sessionId: string) => navigation.navigate(routeName, { sessionId });
  const creation = useEndpointMutation(endpoint, {
    onSuccess: ({ sessionId }) => isTabSelected && navigation.isFocused() && openSession(sessionId),
  });
  return { creation, openSession };
}
