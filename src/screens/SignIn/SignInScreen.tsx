import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { AccountScreen } from '../Account/AccountScreen';
import { SignInFlow } from './SignInFlow';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { session } = useServices();
  const [wasSignedIn] = useState(session.store.getState().account !== null);

  function closeScreen(): void {
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return wasSignedIn ? (
    <AccountScreen />
  ) : (
    <SignInFlow onSignedIn={closeScreen} />
  );
}
