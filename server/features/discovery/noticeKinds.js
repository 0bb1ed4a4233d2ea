const mail = 'discoveryMail';

export const noticeKinds = {
  artist_listed: {
    mail,
    ja: ({ artistName, eventTitle, startsAt, venueName }) => ({
      title: `${artistName}の新着イベント`,
      body: `「${eventTitle}」が掲載されました。${startsAt}・${venueName}`,
    }),
    en: ({ artistName, eventTitle, startsAt, venueName }) => ({
      title: `New from ${artistName}`,
      body: `${eventTitle} is now listed: ${startsAt}, ${venueName}.`,
    }),
  },
  watched_group_started: {
    mail,
    ja: ({ eventTitle, startsAt }) => ({
      title: 'グループの募集が始まりました',
      body: `${startsAt}の「${eventTitle}」に新しいグループができました。`,
    }),
    en: ({ eventTitle, startsAt }) => ({
      title: 'A group has started',
      body: `There's a new group for ${eventTitle} on ${startsAt}.`,
    }),
  },
  request_listed: {
    mail,
    ja: ({ eventTitle }) => ({
      title: 'リクエストのイベントを掲載しました',
      body: `「${eventTitle}」のグループを作成できるようになりました。`,
    }),
    en: ({ eventTitle }) => ({
      title: 'The event you asked for is listed',
      body: `You can now start or join a group for ${eventTitle}.`,
    }),
  },
  request_declined: {
    ja: ({ title }) => ({
      title: '掲載リクエストについて',
      body: `「${title}」は、開催を確認できなかったか掲載の対象外のため、今回は掲載を見送りました。`,
    }),
    en: ({ title }) => ({
      title: "We couldn't list your request",
      body: `We couldn't confirm "${title}", or it isn't the kind of event that Genchi lists.`,
    }),
  },
};
