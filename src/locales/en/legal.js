export const legal = {
  titles: {
    Rules: 'Rules',
    Terms: 'Terms of use',
    Privacy: 'Privacy policy',
    CommerceNotice: 'Commercial transactions notice',
    Contact: 'Contact us',
  },
  motto: 'Good company for one show,\nand nothing more to it.',
  ruleSections: {
    basics: 'How it works',
    banned: 'What has no place here',
    money: 'The fee and cancelling',
    help: 'If something feels wrong',
  },
  rules: {
    groups: {
      title: 'Groups of {{min}} to {{max}}',
      text: 'Genchi never matches pairs. You can join just for before the show, or just for after.',
    },
    oneOff: {
      title: 'Meet there, part there',
      text: 'A group lasts for one event. Nobody has to swap contact details.',
    },
    adults: {
      title: 'Ages {{age}} and over',
      text: 'Everyone in a group has registered a card, which keeps time-wasters away.',
    },
    dating: {
      title: 'No dating or sexual approaches',
      text: "Don't look for a date or a partner, and don't press anyone to meet alone.",
    },
    recruitment: {
      title: 'No religious or MLM recruitment',
      text: 'That includes investment schemes and sales of any kind.',
    },
    tickets: {
      title: 'No ticket trading',
      text: 'Genchi does not offer buying, selling or transferring tickets. Bring your own, and report any offer.',
    },
    harassment: {
      title: 'No harassment or no-shows',
      text: "Be kind. If you can't make it, tell the group and leave it.",
    },
    fee: {
      title: '¥{{fee}} per event',
      text: 'Joining puts a hold on your card. It is charged when {{min}} people have joined, or at once if the group is already confirmed.',
    },
    deadline: {
      title: 'No group, no charge',
      text: 'A group still short of {{min}} people {{deadlineHours}} hours before it meets is cancelled, and every hold is released. A group started later than that has a later deadline, shown before you pay.',
    },
    leaving: {
      title: 'Leaving a group',
      text: 'Leaving is free until the group is confirmed. After that, you get a refund if you leave more than {{refundHours}} hours before the meeting time, and none later.',
    },
    changes: {
      title: 'Cancelled or changed events',
      text: 'If the event is cancelled, everyone is refunded. If its day or venue changes after you joined, you can leave with a refund.',
    },
    report: {
      title: 'Report or block',
      text: "Press and hold a message, or open a member's profile. They are not told.",
    },
    patrol: {
      title: 'Our team patrols',
      text: 'Our team reviews every report and can warn, suspend or ban. We read a chat only when it is reported.',
    },
  },
  contact: {
    emergency: 'In danger now? Go to venue staff, or call the police on 110.',
    reach: 'Support',
    email: 'Email us',
    phone: 'Call us',
    reportInstead:
      'To tell us about a member, report them from their profile or message. We then see what you saw.',
    company: 'Operated by',
    noApp: 'This phone has no app for that.',
  },
};
