import type { ReactNode } from 'react';

/** Apple's sign-in sheet exists only on iOS. */
export function AppleButton(): ReactNode {
  return null;
}
