export default {
  lead: '検索で見つからなかったイベントの掲載依頼です。対応結果はメンバーに通知されます。',
  wish: 'イベント',
  whenAndWhere: '日付・エリア',
  notGiven: '指定なし',
  askedBy: '希望者',
  memberCount_other: '{{count}}人',
  waiting: '経過時間',
  actions: '操作',
  list: '掲載する',
  decline: '見送る',
  declineTitle: '掲載を見送りますか？',
  declineBody:
    '「{{title}}」の掲載を見送ったことを、リクエストしたメンバーに通知します。',
  declined: '掲載を見送りました',
  none: '未対応のリクエストはありません',
  noneHint: '検索結果が0件のとき、メンバーは掲載をリクエストできます。',
};
