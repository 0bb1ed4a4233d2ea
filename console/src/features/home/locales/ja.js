export default {
  allClear: '対応待ちはありません',
  reports: {
    title: '通報されたメンバー',
    note: '最も古い通報から{{age}}経過',
    flagged: '要注意 {{number}}人',
  },
  payments: {
    title: '確認が必要な決済',
    note: '返金の失敗、異議申し立て、処理の遅れ',
  },
  requests: {
    title: '掲載リクエスト',
    note: 'メンバーが見つけられなかったイベント',
  },
  chart: {
    title: '過去{{days}}日間のグループ',
    empty: 'グループはまだありません',
    emptyBody:
      'イベントを掲載すると、メンバーがグループを作れるようになります。',
  },
  series: { started: '作成', confirmed: '成立', cancelled: '中止' },
};
