export const groups = {
  status: {
    open: 'Open',
    confirmed: 'Confirmed',
    full: 'Full',
    cancelled: 'Cancelled',
    completed: 'Completed',
  },
  part: {
    before: 'Before the show',
    after: 'After the show',
    whole: 'Whole event',
  },
  partHint: {
    before: 'Queue for merchandise or get a coffee, then head in.',
    after: 'Talk the show over while it is still fresh.',
    whole: 'Meet before the show, and again once it ends.',
  },
  meetsAt: 'Meets {{time}}',
  startedBy: 'Started by {{name}}',
  yourGroup: 'Your group',
  seats: {
    label: '{{members}} of {{capacity}} members',
    toConfirm: '{{needed}} more to confirm',
    left_one: '{{count}} seat left',
    left_other: '{{count}} seats left',
  },
  join: 'Join',
  openChat: 'Open chat',
  detail: {
    title: 'Group',
    spot: 'Meeting spot',
    spotHidden: 'Shown once you join',
    note: "Starter's note",
    reportNote: 'Report this note',
    members: 'Members',
    membersNote:
      'Tap a member to see their profile, or to report or block them.',
    starter: 'Starter',
    you: 'You',
    terms: 'Fee and cancellation',
    yourFee: 'Your fee',
    belowMinimum: 'Fewer than three members remain. The group stays confirmed.',
    completed: 'This meetup is over. Thank you for coming.',
  },
  cancelled: {
    starter_cancelled: 'The starter cancelled this group. Nobody was charged.',
    too_few_members:
      "This group didn't reach three members in time. Nobody was charged.",
    everyone_left: 'This group was cancelled because everyone left.',
    event_cancelled: 'The event was cancelled. Fees are released or refunded.',
  },
  unpaid: {
    message: "We couldn't charge your card. Pay by {{time}} to keep your seat.",
    action: 'Pay the fee',
  },
  terms: {
    fee: 'Meetup fee',
    amount: '{{fee}} (tax included)',
    charge: 'When you pay',
    heldThenCharged:
      'Held on your card when you join, and charged when the group reaches three. If the hold has lapsed by then, your saved card is charged.',
    chargedAtOnce:
      'Charged at once, because the group is confirmed with you in it.',
    deadline: 'Group deadline',
    deadlineRule:
      'With fewer than three members by then, the group is cancelled and nobody pays.',
    joinsClose: 'Joining closes',
    refund: 'Refunds',
    refundBefore: 'Leave before {{time}}',
    refundRule: 'The fee is refunded in full until then, and not from then on.',
    freeUntilConfirmed: 'Leaving before the group is confirmed costs nothing.',
    noRefund: 'No refund once confirmed',
    noRefundRule: 'Refunds for this meetup ended on {{time}}.',
  },
  fee: {
    title: 'Confirm the fee',
    changeCard: 'Change card',
    total: 'Total, tax included',
    finalAtOnce:
      "The meetup is within {{refundHours}} hours, so this fee can't be refunded if you leave.",
    finalOnceConfirmed:
      "The meetup is within {{refundHours}} hours, so once the group is confirmed this fee can't be refunded.",
    noTicket:
      'The fee is for the meetup and includes no ticket. All times are Japan time.',
    agreeAndJoin: 'Agree and join',
    agreeAndStart: 'Agree and start group',
    agreeAndPay: 'Agree and pay',
    notAuthenticated:
      "Your card wasn't authenticated, and you haven't been charged.",
    joined: "You're in. Say hello in the chat.",
    started: 'Your group is open.',
    paid: 'Paid. Your seat is safe.',
  },
  leave: {
    action: 'Leave group',
    title: 'Leave this group?',
    outcome: {
      release:
        "The {{fee}} hold on your card will be released. You won't be charged.",
      refund: 'Your {{fee}} will be refunded in full.',
      no_refund:
        "Your {{fee}} won't be refunded, because the time for refunds has passed.",
      nothing_paid: "You won't be charged.",
    },
    chat: "You'll no longer be able to read the chat.",
    confirm: 'Leave',
    stay: 'Stay',
    done: 'You left the group.',
  },
  cancel: {
    action: 'Cancel group',
    title: 'Cancel this group?',
    message:
      "Every member is told, and every {{fee}} hold is released. This can't be undone.",
    confirm: 'Yes, cancel it',
    keep: 'Keep the group',
  },
  celebration: {
    title: "It's on!",
    message:
      'Your group is confirmed. Use the chat to plan how to find each other.',
    chat: 'Say hello',
  },
  start: {
    title: 'Start group',
    part: 'When to get together',
    meetAt: 'Meeting time',
    showTimes: 'The event runs {{from}}–{{until}}, Japan time.',
    noTimes:
      "It's too late to start a group for this part: others need 2 hours to join.",
    meetSpot: 'Meeting spot',
    spotExample: 'Gate 22, under the clock',
    spotHint: 'Only members see this.',
    capacity: 'Group size, including you',
    people: '{{size}} people',
    note: 'Note (optional)',
    noteExample: 'First time seeing them live. Newcomers welcome!',
    noteHint: 'Anyone can read this.',
    review: 'Review the fee',
    similar: 'A similar group needs members',
    similarHint: 'Joining it gets you to three sooner than starting another.',
  },
  mine: {
    upcoming: 'Upcoming',
    past: 'Past',
    chat: 'Chat: {{preview}}',
    find: 'Find an event',
    empty: {
      upcoming: {
        title: 'No meetups planned yet',
        message:
          "Find a show you're going to, then join a group or start your own.",
      },
      past: {
        title: 'No past groups',
        message: 'Groups move here once they are over or cancelled.',
      },
    },
  },
};
