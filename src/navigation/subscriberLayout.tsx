import type { ReactElement } from 'react';

export function renderSubscriberLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return children;
}
