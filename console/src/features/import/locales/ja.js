export default {
  lead: 'スプレッドシートからツアーをまとめて登録します。掲載する前に内容を確認できます。',
  template: 'テンプレートをダウンロード',
  source: { label: '読み込み元', file: 'ファイル', paste: 'セルを貼り付け' },
  file: {
    choose: 'ファイルを選択、またはここにドロップ',
    limits: '.xlsx または CSV（{{megabytes}}MB・{{rows, number}}行まで）',
    replace: 'もう一度選択またはドロップすると差し替えます',
    encoding: 'CSVの文字コード',
    encodingHint: 'Excel の「CSV（コンマ区切り）」は Shift_JIS です。',
  },
  paste: {
    label: '貼り付けたセル',
    placeholder: '見出し行ごとセルをコピーして、ここに貼り付けてください',
  },
  preview: 'プレビュー',
  summary: '新規 {{added, number}}件・スキップ {{skipped, number}}件',
  nothingNew: 'すべて登録済みのため、追加するイベントはありません。',
  ignoredColumns: '次の列は読み込みません：{{names, list}}',
  errors:
    'エラーが{{count, number}}件あります。すべて修正するまで、1件も登録されません。',
  column: { row: '行', column: '列', value: '入力値', problem: '修正する内容' },
  outcome: {
    new: '新規',
    past: '新規（過去の日付）',
    listed: '登録済み',
    repeated: '重複行',
  },
  submit: '{{count, number}}件を掲載する',
  done: '{{count, number}}件のイベントを掲載しました',
};
