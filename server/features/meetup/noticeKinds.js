// The spot is a member's own words, so it is shown in the app and never mailed.
export const noticeKinds = {
  meetup_reminder: {
    mail: 'reminderMail',
    ja: ({ eventTitle, meetAt, venueName }) => ({
      title: 'まもなく集合日です',
      body: `「${eventTitle}」（${venueName}）は${meetAt}集合です。チャットで集合場所を確認し、あなたの目印を登録しておきましょう。チケットもお忘れなく。`,
    }),
    en: ({ eventTitle, meetAt, venueName }) => ({
      title: 'Your meetup is coming up',
      body: `Your group for ${eventTitle} (${venueName}) meets on ${meetAt}. Check the spot in the chat, say how to spot you, and bring your own ticket.`,
    }),
  },
  spot_changed: {
    mail: 'always',
    ja: ({ eventTitle, meetAt }) => ({
      title: '集合場所が変わりました',
      body: `「${eventTitle}」（${meetAt}集合）の集合場所が変更されました。グループで新しい場所をご確認ください。`,
    }),
    en: ({ eventTitle, meetAt }) => ({
      title: 'The meeting spot has changed',
      body: `Your group for ${eventTitle} on ${meetAt} meets somewhere new. Open the group to see where.`,
    }),
  },
};
