export default {
  lead: 'By reported person: flagged accounts first, then the longest waiting.',
  start: 'Start from the top',
  skip: 'Skip for now',
  next: 'Next case',
  flagged: 'Flagged',
  waited: 'Waiting {{age}}',
  column: {
    person: 'Reported person',
    status: 'Status',
    reasons: 'Reasons',
    reports: 'Reports',
    waiting: 'Age',
  },
  reportCount_one: '{{count}} report',
  reportCount_other: '{{count}} reports',
  reporterCount_one: 'from {{count}} member',
  reporterCount_other: 'from {{count}} members',
  empty: {
    title: 'No reports are waiting',
    body: 'New ones appear here as members send them.',
  },
  nothingOpen: 'No open reports about this person',
  reason: {
    dating_sexual: 'Dating or sexual',
    religious_mlm: 'Religious or MLM recruitment',
    harassment: 'Harassment',
    no_show: 'No-show',
    other: 'Other',
  },
  subject: { message: 'Message', profile: 'Member', note: 'Group note' },
  state: { actioned: 'Acted on', dismissed: 'Dismissed' },
  reportedAt: 'reported this on {{time}}',
  record: {
    title: 'Report record',
    lead: 'Evidence is kept for a year after a report closes.',
  },
  returningCard: {
    title: 'Returning card',
    body: 'This member saved a card that these sanctioned or reported accounts used. Families share cards, so read their history before you decide.',
  },
  standing: {
    signedUp: 'Member since',
    meetupsCompleted: 'Meetups',
    currentGroups: 'Current groups',
    blockedBy: 'Blocked by',
    more: 'Member page',
  },
  evidence: {
    profile: 'Profile when reported',
    note: 'Group note when reported',
    chat: 'Chat when reported',
    photo: 'Profile photo',
    nickname: 'Nickname',
    artists: 'Favourite artists',
    reporter: 'Reporter',
    reported: 'Reported message',
    removedEarlier: 'Removed before this report',
  },
  remove: {
    message: {
      label: 'Remove',
      question: 'Remove this message from the chat?',
    },
    note: { label: 'Remove note', question: "Remove this group's note?" },
    avatar: { label: 'Remove photo', question: "Remove this member's photo?" },
    consequence:
      "The member is told, and it can't be undone. Any copy in a report stays.",
    confirm: 'Remove',
    done: 'Removed',
  },
  panel: {
    title: 'Action',
    keys: 'Press a number to choose, then Ctrl+Enter or ⌘+Enter to act.',
    message: 'Message to the member',
    messageHint: {
      ja: "They read Japanese. Don't say who reported them.",
      en: "They read English. Don't say who reported them.",
    },
    note: 'Note',
    noteHint: 'Only operators see this.',
    act: 'Act',
    submit: '{{verb}}',
    submitAndNext: '{{verb}} and next',
  },
  action: {
    dismiss: {
      label: 'Dismiss',
      verb: 'Dismiss',
      effect: 'Closes the case. The reporters are told; the member is not.',
      done: 'Case dismissed',
    },
    warn: {
      label: 'Warn',
      verb: 'Warn',
      effect:
        "They keep their seats, but can't join more until they acknowledge it.",
      done: 'Member warned',
    },
    suspend: {
      label: 'Suspend',
      verb: 'Suspend',
      effect:
        'Removes them from upcoming groups with a refund, and shuts them out of chat.',
      done: 'Member suspended',
    },
    ban: {
      label: 'Ban',
      verb: 'Ban',
      effect:
        'Removes them from upcoming groups with a refund. They can no longer sign in.',
      done: 'Member banned',
    },
    lift: {
      label: 'Lift',
      verb: 'Lift',
      effect: 'Ends the sanction in force. Lost seats are not restored.',
      done: 'Sanction lifted',
    },
  },
  template: {
    dating_sexual:
      'We found dating or sexual approaches from your account. Genchi is for enjoying events together, and these are not allowed.',
    religious_mlm:
      'We found religious or business recruitment from your account. Recruiting of any kind is not allowed on Genchi.',
    harassment:
      'We found words or behaviour from your account that hurt or frighten other members. Harassment is not allowed on Genchi.',
    no_show:
      "You missed a meetup without telling your group. If you can't come, say so in the chat or leave the group.",
    other: "We found activity on your account that breaks Genchi's rules.",
  },
  history: {
    title: 'History',
    none: 'No earlier decisions.',
    inForce: 'In force',
    dismiss: 'Dismissed',
    warn: 'Warned',
    suspend: 'Suspended',
    ban: 'Banned',
    lift: 'Sanction lifted',
    remove_message: 'Message removed',
    remove_note: 'Group note removed',
    remove_avatar: 'Photo removed',
  },
};
