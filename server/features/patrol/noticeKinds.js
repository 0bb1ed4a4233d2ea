const REMOVED = {
  remove_message: { ja: 'メッセージ', en: 'message' },
  remove_note: { ja: 'グループのひとこと', en: 'group note' },
  remove_avatar: { ja: 'プロフィール写真', en: 'profile photo' },
};

// A reporter learns that a report was handled, never what was done to whom.
export const noticeKinds = {
  report_actioned: {
    ja: () => ({
      title: '通報への対応が完了しました',
      body: '運営スタッフが内容を確認し、ルールに沿って対応しました。ご協力ありがとうございました。',
    }),
    en: () => ({
      title: 'We acted on your report',
      body: 'Our team reviewed it and took action under the rules. Thank you for keeping Genchi safe.',
    }),
  },
  report_dismissed: {
    ja: () => ({
      title: '通報の確認が完了しました',
      body: '今回はルール違反を確認できませんでした。気になる相手はいつでもブロックできます。また何かあればお知らせください。',
    }),
    en: () => ({
      title: 'We reviewed your report',
      body: "We couldn't confirm that a rule was broken. You can block anyone at any time, and please tell us if anything else happens.",
    }),
  },
  account_warned: {
    mail: 'always',
    ja: ({ note }) => ({
      title: '運営から警告が届いています',
      body: `${note}\n\nアプリで内容を確認するまで、新しいグループには参加できません。`,
    }),
    en: ({ note }) => ({
      title: 'You have received a warning',
      body: `${note}\n\nYou can't join new groups until you acknowledge it in the app.`,
    }),
  },
  account_suspended: {
    mail: 'always',
    ja: ({ note }) => ({
      title: 'アカウントを利用停止にしました',
      body: `${note}\n\n参加予定のグループからは退出となり、その参加費は返金されます。`,
    }),
    en: ({ note }) => ({
      title: 'Your account is suspended',
      body: `${note}\n\nYou have been removed from any upcoming groups, and their fees are being returned.`,
    }),
  },
  account_banned: {
    mail: 'always',
    ja: ({ note }) => ({
      title: 'アカウントを永久停止にしました',
      body: `${note}\n\n今後Genchiにはログインできません。参加予定だったグループの参加費は返金されます。`,
    }),
    en: ({ note }) => ({
      title: 'Your account is banned',
      body: `${note}\n\nYou can no longer sign in to Genchi. The fees for any upcoming groups are being returned.`,
    }),
  },
  account_active: {
    mail: 'always',
    ja: () => ({
      title: 'アカウントの制限を解除しました',
      body: 'Genchiを通常どおりご利用いただけます。退出となったグループには、あらためて参加してください。',
    }),
    en: () => ({
      title: 'Your account is active again',
      body: 'You can use Genchi as usual. If you were removed from a group, you will need to join it again.',
    }),
  },
  content_removed: {
    ja: ({ action }) => ({
      title: `${REMOVED[action].ja}を削除しました`,
      body: 'ルールに反する内容が含まれていたため、運営が削除しました。',
    }),
    en: ({ action }) => ({
      title: `We removed your ${REMOVED[action].en}`,
      body: "Our team found that it broke Genchi's rules.",
    }),
  },
};
