export const onboarding = {
  slides: {
    find: {
      title: 'Going to the show alone?',
      text: 'Find people heading to the same concert, festival or fan event.',
    },
    gather: {
      title: 'Small groups of {{min}} to {{max}}',
      text: 'Meet before, after or for the whole event.\n¥{{fee}} per event, with no monthly fee.',
    },
    meet: {
      title: 'Meet there, part there',
      text: 'Arrange it in the group chat, enjoy the day together and head home.',
    },
  },
  start: 'Continue with email',
  rules: 'How Genchi works',
  audience: 'For ages {{age}} and over. Not a dating app.',
};
