export const accountRoutes = {
  pages: { Account: () => require('./AccountScreen').default },
  modals: { SignIn: () => require('./SignInScreen').default },
};
