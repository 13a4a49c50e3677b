import type { PropsWithChildren } from 'react';

export function CallHost({ children }: PropsWithChildren) {
  return children;
}
