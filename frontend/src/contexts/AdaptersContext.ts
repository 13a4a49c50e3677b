import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Adapters } from '../types/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export const useAdapters = () => useRequiredContext(AdaptersContext);
