export const chat = {
  title: 'Group chat',
  openGroup: 'Group details',
  openProfile: "{{name}}'s profile",
  connection: { connecting: 'Connecting…', reconnecting: 'Reconnecting…' },
  today: 'Today',
  yesterday: 'Yesterday',
  said: '{{name}}: {{text}}',
  removed: 'Removed by Genchi',
  report: 'Report this message',
  reportHint: 'Press and hold to report',
  older: 'Earlier messages',
  newest: 'Go to the newest message',
  houseRules:
    'No dating, recruiting or ticket trading here.\nPress and hold a message to report it.',
  message: 'Message',
  placeholder: 'Message the group',
  send: 'Send',
  notSent: 'Not sent. {{reason}}',
  tooLong: 'Too long to send ({{length}}/{{max}})',
  readOnly: 'This chat is now read-only. It will be deleted on {{date}}.',
  gone: {
    title: 'This chat is no longer available',
    message:
      'Only current members can read a chat, and it is deleted {{chatDays}} days after the group ends.',
    action: 'Go to My groups',
  },
};
