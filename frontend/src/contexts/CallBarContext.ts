import { createContext, type ReactNode } from 'react';

/** The bar of a minimised call, which every screen shows below its header. */
export const CallBarContext = createContext<ReactNode>(null);
