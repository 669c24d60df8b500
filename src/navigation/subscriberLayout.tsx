import type { ReactElement } from 'react';
import { useAccessLevel } from '../account/hooks';
import { Paywall } from '../screens/Paywall/Paywall';
import { usePurchaseActions } from '../screens/Paywall/usePurchaseActions';
import { SignInFlow } from '../screens/SignIn/SignInFlow';

interface LayoutProps {
  children: ReactElement;
}

function SubscriberGuard({ children }: LayoutProps): ReactElement {
  const accessLevel = useAccessLevel();
  const purchaseActions = usePurchaseActions();
  if (accessLevel === 'free' || purchaseActions.runningAction) {
    return <Paywall {...purchaseActions} />;
  }
  return accessLevel === 'signedOut' ? <SignInFlow /> : children;
}

/**
 * The `layout` of a route for subscribers: it shows the paywall and sign-in in place of the
 * screen while they are needed. A former subscriber passes, to disconnect and revoke.
 */
export function renderSubscriberLayout({
  children,
}: LayoutProps): ReactElement {
  return <SubscriberGuard>{children}</SubscriberGuard>;
}
