export const notices = {
  title: 'お知らせ',
  new: '新着',
  empty: {
    title: 'お知らせはまだありません',
    message: 'グループの成立や推しの新着イベントを\nここでお知らせします。',
  },
};
