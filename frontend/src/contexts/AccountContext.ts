import type { Identity } from '@carrel/common/entities/identity';
import type { Profile } from '@carrel/common/entities/profile';
import type { User } from '@carrel/common/entities/user';
import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** The signed-in member's own documents, kept live. */
interface Account {
  user: User;
  profile: Profile;
  identity: Identity;
}

export const AccountContext = createContext<Account | null>(null);

export const useAccount = () => useRequiredContext(AccountContext);
