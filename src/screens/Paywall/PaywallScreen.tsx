import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useAccessLevel } from '../../account/hooks';
import { Paywall } from './Paywall';
import { usePurchaseActions } from './usePurchaseActions';

/** After a purchase, it leads on to sign-in or closes. */
export function PaywallScreen(): ReactElement {
  const navigation = useNavigation();
  const accessLevel = useAccessLevel();
  const purchaseActions = usePurchaseActions();
  const canLeave = useIsFocused() && purchaseActions.runningAction === null;

  useEffect(() => {
    if (canLeave && accessLevel === 'signedOut') {
      navigation.dispatch(StackActions.replace('SignIn'));
    } else if (canLeave && accessLevel === 'active') {
      navigation.goBack();
    }
  }, [accessLevel, canLeave, navigation]);

  return <Paywall {...purchaseActions} />;
}
