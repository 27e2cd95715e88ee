import AccountScreen from './AccountScreen';
import SignInScreen from './SignInScreen';

export const accountRoutes = {
  pages: { Account: AccountScreen },
  modals: { SignIn: SignInScreen },
};
