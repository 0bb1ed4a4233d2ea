export const payments = {
  card: {
    title: 'Card',
    none: 'No card yet',
    inUse: 'Saved',
    spoken: '{{brand}} card ending in {{last4}}',
    add: 'Add a card',
    replace: 'Replace card',
    saved: 'Card saved.',
    privacy:
      'Adding a card costs nothing. Its number goes straight to our payment provider, and Genchi never sees it.',
  },
  guide: {
    title: 'How the meetup fee works',
    note: 'There is no monthly fee. If you replace your card, fees already held or paid stay on the old one.',
    steps: {
      hold: {
        title: '¥{{fee}} is held when you join',
        detail: "Tax included. If the group doesn't form, you pay nothing.",
      },
      charge: {
        title: 'Charged at {{min}} members',
        detail: 'In a group that is already confirmed, you pay as you join.',
      },
      refund: {
        title: 'Refunded if you leave early',
        detail:
          'Leave more than {{refundHours}} hours before the meetup to get it all back.',
      },
    },
  },
  history: {
    title: 'Payment history',
    empty: {
      title: 'No payments yet',
      message: 'When you join a group, its meetup fee shows here.',
    },
    standings: {
      authorized: {
        label: 'On hold',
        meaning: "You're charged only when the group is confirmed.",
      },
      captured: { label: 'Paid', meaning: 'Charged on {{date}}.' },
      released: {
        label: 'Hold released',
        meaning: 'Released on {{date}}. You were not charged.',
      },
      refunded: {
        label: 'Refunded',
        meaning:
          'Refunded on {{date}}. Your card issuer may take a while to show it.',
      },
      failed: { label: 'Payment failed', meaning: 'You were not charged.' },
      refundFailed: {
        label: 'Refund delayed',
        meaning: "The refund didn't reach your card. Our team has been told.",
      },
      capture: {
        label: 'Charging',
        meaning: 'The group is confirmed, so the fee is being charged.',
      },
      release: {
        label: 'Releasing',
        meaning: "The hold is being released. You won't be charged.",
      },
      refund: {
        label: 'Refund on its way',
        meaning: 'The fee is going back to the card you paid with.',
      },
    },
  },
};
