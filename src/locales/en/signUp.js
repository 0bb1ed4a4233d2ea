export const signUp = {
  progress: 'Sign-up progress',
  basics: {
    title: 'First, the basics',
    birthDateExample: 'YYYYMMDD',
    birthDateHint:
      'Only to check that you are {{age}} or older. Nobody else sees it.',
    birthDateRead: '{{date}}. Nobody else sees it.',
    agree: 'I agree to the rules, terms and privacy policy',
  },
  tastes: { title: 'Make it yours' },
  card: {
    title: 'Your card',
    lead: 'You need one to join a group, but not to look around. Each event costs ¥{{fee}}.',
    later: 'Add later',
  },
  review: {
    title: 'All set?',
    lead: 'This is how your groups will see you.',
    birthDateIsFinal: "Your birth date can't be changed afterwards.",
    finish: 'Finish sign-up',
  },
  quit: {
    title: 'Stop signing up?',
    message:
      "You'll be signed out, and what you entered will be erased from this phone.",
    confirm: 'Stop and sign out',
    cancel: 'Keep going',
  },
};
