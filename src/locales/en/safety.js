export const safety = {
  report: {
    title: {
      message: 'Report this message',
      profile: 'Report this member',
      note: 'Report this note',
    },
    anonymous: "They won't know who reported them.",
    reason: 'Reason',
    reasons: {
      dating_sexual: 'Dating or sexual approach',
      religious_mlm: 'Religious or MLM recruitment',
      harassment: 'Harassment',
      no_show: 'No-show',
      other: 'Ticket trading or other',
    },
    details: 'What happened? (optional)',
    alsoBlock: 'Also block this member',
    send: 'Send report',
  },
  outcome: {
    title: {
      reported: 'Report sent',
      blocked: 'Blocked',
      both: 'Reported and blocked',
    },
    review: "Our team will review it. You'll get a notice once it's handled.",
    hidden:
      "You won't see each other's profiles, groups or messages. They aren't told.",
    urgent:
      "If you're in danger now, find venue staff or call the police on 110.",
    shared_one: 'You share a group. Leave it?',
    shared_other: 'You share these groups. Leave them?',
  },
  card: {
    meetups_one: '{{count}} meetup completed',
    meetups_other: '{{count}} meetups completed',
    firstMeetup: 'New to Genchi',
    inCommon: 'You both like',
    favourites: 'Favourite artists',
    noFavourites: 'No favourite artists listed yet.',
    report: 'Report this member',
    block: 'Block this member',
    discreet: "They aren't told who reported or blocked them.",
    unavailable: "This profile isn't available",
  },
  block: { question: 'Block {{name}}?', action: 'Block' },
  blocked: {
    lead: "You and these members are hidden from each other, and can't join each other's groups.",
    none: "You haven't blocked anyone",
    how: 'To block someone, tap their picture\nin a group or chat.',
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    question: 'Unblock {{name}}?',
    effect:
      "You may see each other's groups and messages again. They aren't told.",
    confirm: 'Unblock',
  },
  sanction: { from: 'From the Genchi team · {{date}}' },
  warning: {
    title: 'You have received a warning',
    seats: 'You keep your seat in your current groups.',
    joining: 'You can join new groups once you acknowledge this.',
    repeat: 'If it happens again, your account may be suspended.',
    acknowledge: 'I understand',
  },
  suspension: {
    title: 'Your account is suspended',
    effect:
      "You can't join groups or chat. The fees for any upcoming groups are returned to you.",
    appeal: 'If you think this is a mistake',
  },
  deletion: {
    title: 'Delete account',
    groups: 'Groups you will leave',
    noGroups: 'You have no upcoming groups.',
    data: 'What happens to your data',
    erased: 'Your profile, photo, email address and card are erased.',
    messages: 'Your chat messages stay, shown as from "Deleted user".',
    records:
      'Payment records are kept without your name. Any reports or sanctions about you are kept too.',
    action: 'Delete my account',
    question: 'Delete your account?',
    final: "This can't be undone.",
    finalWithLoss:
      "This can't be undone, and {{amount}} in fees will not be refunded.",
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
};
