export default {
  lead: 'Payments that need a person, the longest waiting first.',
  empty: {
    title: 'No payment needs attention',
    body: 'To refund someone by hand, find them under Members.',
  },
  column: {
    member: 'Member',
    event: 'Event',
    amount: 'Amount',
    state: 'State',
    actions: 'Actions',
  },
  state: {
    authorized: 'On hold',
    captured: 'Paid',
    released: 'Released',
    refunded: 'Refunded',
    failed: 'Failed',
  },
  inFlight: {
    capture: 'Being charged',
    release: 'Being released',
    refund: 'Being refunded',
  },
  reason: {
    left_before_confirmation: 'Left before confirmation',
    left_in_time: 'Left in time for a refund',
    left_after_change: 'Left after the event changed',
    left_late: 'Left too late for a refund',
    starter_cancelled: 'Cancelled by the starter',
    too_few_members: 'Too few members',
    event_cancelled: 'Event cancelled',
    removed: 'Removed from the group',
    join_not_completed: 'Join not completed',
    hold_lapsed: 'Hold expired',
    card_declined: 'Card declined',
    operator_refund: 'Refunded by an operator',
  },
  attention: {
    refund_failed: {
      name: 'Refund failed',
      advice: 'Refund again, or repay the member another way.',
    },
    refund_slow: {
      name: 'Refund delayed',
      advice: 'Check its progress with the card processor.',
    },
    disputed: {
      name: 'Disputed',
      advice: "Answer it in the card processor's dashboard.",
    },
    stuck: {
      name: 'Stuck',
      advice: 'Still being retried. Check it with the card processor.',
    },
    unexpected_charge: {
      name: 'Unexpected charge',
      advice: 'No seat accounts for it. Check it, then refund.',
    },
  },
  action: {
    refund: {
      verb: 'Refund',
      question: 'Refund {{amount}}?',
      effect: "The member is told, and keeps any seat. This can't be undone.",
      done: 'Refund requested',
    },
    resolve: {
      verb: 'Mark as handled',
      question: 'Mark as handled?',
      effect: 'It leaves the list. No money moves.',
      done: 'Marked as handled',
    },
  },
};
