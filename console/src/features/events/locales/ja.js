export default {
  search: 'タイトル・アーティスト・会場で検索',
  anyArea: 'すべてのエリア',
  anyCategory: 'すべてのカテゴリ',
  choose: '選択してください',
  period: { upcoming: '開催予定', past: '過去' },
  span: '{{start}}〜{{end}}',
  details: '掲載内容',
  status: { listed: '掲載中', ended: '終了', cancelled: '中止' },
  empty: {
    none: {
      title: '開催予定のイベントはありません',
      body: '1件ずつ登録するか、スプレッドシートからツアーをまとめて登録できます。',
    },
    noMatch: {
      title: '条件に合うイベントがありません',
      body: 'キーワードを減らすか、エリアや期間を変えてみてください。',
    },
  },
  field: {
    title: 'タイトル',
    artists: 'アーティスト',
    category: 'カテゴリ',
    venue: '会場',
    area: 'エリア',
    day: '開催日',
    start: '開始',
    end: '終了',
    keywords: '検索キーワード',
    when: '日時',
    status: '状態',
  },
  hint: {
    artists:
      '1組ごとに Enter で追加します。改行区切りの一覧も貼り付けられます。',
    day: '1日ごとに1件登録します。',
    start: '日本時間。例：18:00',
    end: '翌日の午前1時は 25:00',
    keywords: '読みがなやファンの間での呼び名。メンバーには表示されません。',
  },
  impact: {
    title: '参加状況',
    groups: 'グループ',
    members: 'メンバー',
    heldPayments: '仮押さえ中の決済',
    capturedPayments: '支払い済みの決済',
  },
  new: {
    title: 'イベントを登録',
    fromRequest: '掲載すると、リクエストしたメンバーにお知らせが届きます。',
    submit: '掲載する',
    done: 'イベントを掲載しました',
  },
  edit: {
    open: '編集',
    title: 'イベントを編集',
    harmless:
      'グループと決済に影響するのは、日時か会場を変更したときだけです。',
    before: '変更前',
    after: '変更後',
    question: 'グループのあるイベントを変更しますか？',
    effect:
      'メンバーに通知され、集合時刻と締切は新しい日時に連動します。開催日か会場が変わった場合、参加中のメンバーは返金を受けて退出できます。',
    confirm: '変更を保存',
    done: '変更を保存しました',
  },
  cancel: {
    open: 'このイベントを中止',
    question: 'このイベントを中止しますか？',
    effect:
      'すべてのグループを中止し、参加費は仮押さえの解除または返金を行って、メンバーに通知します。この操作は取り消せません。',
    confirm: '中止する',
    done: 'イベントを中止しました',
    afterwards:
      'グループもすべて中止になりました。返金に失敗した場合は「決済」に表示されます。',
  },
  copy: {
    title: '別の日程にコピー',
    lead: 'タイトル、アーティスト、キーワード、公演時間の長さを引き継ぎます。',
    date: '日程{{number}}',
    add: '日程を追加',
    remove: 'この日程を削除',
    submit: '{{count}}件を掲載する',
    done: '{{count}}件を掲載しました',
    doneInPart: '{{count}}件を掲載しました。残りは登録済みです。',
  },
};
