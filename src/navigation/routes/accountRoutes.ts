import { AccountScreen } from '../../screens/Account/AccountScreen';
import { PrivacyScreen, TermsScreen } from '../../screens/Legal/LegalScreens';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';

export const accountRoutes = {
  Account: { screen: AccountScreen, linking: 'account' },
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  Paywall: {
    screen: PaywallScreen,
    linking: 'plus',
    options: { animation: 'slide_from_bottom' } as const,
  },
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
};
