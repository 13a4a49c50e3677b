import type { PropsWithChildren } from 'react';

export function LocationHost({ children }: PropsWithChildren) {
  return children;
}
