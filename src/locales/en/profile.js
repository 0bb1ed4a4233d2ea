export const profile = {
  fields: {
    nickname: 'Nickname',
    nicknameHint: 'Shown to others. No real name needed.',
    birthDate: 'Birth date',
    homeArea: 'Home area',
    homeAreaHint: 'For suggesting events. Nobody else sees it.',
  },
  avatar: {
    photo: 'Choose a photo',
    presets: 'Default avatars',
    preset: 'Avatar {{number}}',
    hint: "Pick an avatar or add a photo. It needn't be your face.",
    refused:
      "Genchi can't see your photos. Use a default avatar, or allow access in your phone's settings.",
  },
  private: 'Only you see these',
  edit: {
    title: 'Edit profile',
    fixed: "These can't be changed.",
    saved: 'Profile saved.',
  },
  sections: {
    payments: 'Payments',
    settings: 'Settings',
    safety: 'Safety',
    about: 'About Genchi',
    account: 'Account',
  },
  card: { title: 'Card', ending: '•••• {{last4}}', none: 'Not added' },
  paymentHistory: 'Payment history',
  blockedUsers: 'Blocked users',
  deleteAccount: 'Delete account',
  signedInAs: 'Signed in as {{email}}',
  signOut: {
    action: 'Sign out',
    confirm: 'Sign out now',
    title: 'Sign out?',
    message:
      'You keep your groups. Chats saved on this phone for offline use are erased.',
  },
  language: {
    title: 'Language',
    device: 'Same as this phone',
    names: { ja: '日本語', en: 'English' },
    note: 'Notices and emails use it too.',
  },
  preferences: {
    title: 'Notices and email',
    inApp: 'In the app',
    byMail: 'By email',
    alwaysMailed:
      'Anything that affects your money or plans, such as a group being confirmed or cancelled, is always emailed.',
    switches: {
      artistNotices: {
        title: 'Favourite artists',
        text: 'When one of them has a new event.',
      },
      reminderMail: {
        title: 'Meetup reminders',
        text: 'The day before you meet.',
      },
      discoveryMail: {
        title: 'New events and groups',
        text: 'For your favourite artists and the events you asked about.',
      },
    },
  },
};
