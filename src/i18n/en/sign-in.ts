export const signIn = {
  productName: 'Roadstead',
  tagline: 'Your whole fleet, live',
  title: 'Sign in',
  subtitle: 'Use your work account',
  email: 'Work e-mail',
  emailPlaceholder: 'name@company.com',
  emailRequired: 'Enter your work e-mail.',
  emailInvalid: 'Enter an address like name@company.com.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  submit: 'Sign in',
  sso: 'Use single sign-on',
  accountNote: 'Your fleet admin creates accounts.',
} as const;

export const signOut = {
  action: 'Sign out',
  title: 'Sign out of Roadstead?',
  message: 'This phone will stop showing alerts, and the fleet data saved on it will be removed.',
} as const;
