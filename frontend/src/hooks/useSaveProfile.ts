import { listMatchesEndpoint } from '@carrel/common/api/matches';
import type { EditableProfile } from '@carrel/common/entities/profile';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { saveProfile } from '../services/account';

export function useSaveProfile() {
  const { userId } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<EditableProfile>) => saveProfile(userId, changes),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [listMatchesEndpoint.path] }),
  });
}
