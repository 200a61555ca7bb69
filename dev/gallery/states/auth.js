import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const credentials = { email: 'marta@example.com', password: 'long enough' };

async function submitCredentials({ fillField, pressControl }, buttonTitle) {
  await fillField('E-mail', credentials.email);
  await fillField('Password', 'secret');
  await pressControl(buttonTitle);
}

const signedOutStates = [
  { name: 'welcome', screen: 'Welcome' },
  { name: 'sign-up', screen: 'SignUp' },
  {
    name: 'sign-up-field-error',
    screen: 'SignUp',
    records: {
      'POST /auth/signup': buildErrorRecord(400, 'validation_failed', {
        fields: { password: 'too_short' },
      }),
    },
    play: tools => submitCredentials(tools, 'Create account'),
  },
  { name: 'sign-in', screen: 'SignIn' },
  {
    name: 'sign-in-refused',
    screen: 'SignIn',
    records: { 'POST /auth/login': buildErrorRecord(400, 'invalid_credentials') },
    play: tools => submitCredentials(tools, 'Sign in'),
  },
  {
    name: 'sign-in-offline',
    screen: 'SignIn',
    prepare: services => services.network.setOnline(false),
    play: tools => submitCredentials(tools, 'Sign in'),
  },
  { name: 'verify-email', screen: 'VerifyEmail', params: { credentials, isCodeJustSent: true } },
  { name: 'reset-password', screen: 'ResetPassword', params: { email: credentials.email } },
  {
    name: 'reset-password-code',
    screen: 'ResetPassword',
    params: { email: credentials.email },
    records: { 'POST /auth/password-reset': null },
    play: ({ pressControl }) => pressControl('Send code'),
  },
];

/** @type {import('../playTools').GalleryState[]} */
export const states = [
  ...signedOutStates.map(state => ({ ...state, isSignedOut: true })),
  { name: 'launch-loading', screen: 'Plan', records: { 'GET /me': PENDING } },
  { name: 'launch-error', screen: 'Plan', records: { 'GET /me': buildErrorRecord() } },
];
