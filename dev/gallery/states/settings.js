import { buildUser } from '../../../test/builders/account';

const premiumUser = buildUser({
  displayName: 'Wilhelmina_Montgomer',
  email: 'wilhelmina.montgomery-fitzgerald@example.com',
  premium: 'annual',
  premiumExpiresAt: '2027-12-12T10:00:00Z',
  units: 'imperial',
});

/** @type {import('../playTools').GalleryState[]} */
export const states = [
  { name: 'profile', screen: 'Profile' },
  { name: 'profile-premium', screen: 'Profile', user: premiumUser },
  {
    name: 'profile-account',
    screen: 'Profile',
    play: tools => tools.scrollToText('App and privacy'),
  },
  {
    name: 'profile-offline',
    screen: 'Profile',
    play: ({ services }) => services.network.setOnline(false),
  },
  { name: 'profile-photo', screen: 'Profile', play: tools => tools.pressControl('Change photo') },
  { name: 'profile-sign-out', screen: 'Profile', play: tools => tools.pressControl('Sign out') },
  { name: 'settings-notifications', screen: 'NotificationSettings' },
  {
    name: 'settings-notifications-denied',
    screen: 'NotificationSettings',
    prepare: services => services.permissions.setStatus('notifications', 'blocked'),
  },
  {
    name: 'settings-unsaved',
    screen: 'EditIdentity',
    async play({ fillField, pressControl }) {
      await fillField('Display name', 'Marta R');
      await pressControl('Back');
    },
  },
  { name: 'settings-password', screen: 'ChangePassword' },
  { name: 'settings-delete-account', screen: 'DeleteAccount', user: premiumUser },
  { name: 'paywall', screen: 'Paywall' },
  {
    name: 'paywall-loading',
    screen: 'Paywall',
    prepare(services) {
      services.billing.getPlans = () => new Promise(() => {});
    },
  },
  {
    name: 'paywall-store-unavailable',
    screen: 'Paywall',
    prepare: services => services.billing.setAnswer('unavailable'),
  },
  {
    name: 'paywall-payment-failed',
    screen: 'Paywall',
    prepare: services => services.billing.setAnswer('failure'),
    play: tools => tools.pressControl('Buy annual'),
  },
  { name: 'paywall-member', screen: 'Paywall', user: premiumUser },
];
