export const LISTING_ERRORS = {
  ends_before_start: {
    status: 400,
    en: 'The end must be after the start. For 1 a.m. the next day, write 25:00.',
    ja: '終了は開始より後にしてください。翌日の午前1時は「25:00」と入力できます。',
  },
  event_too_long: {
    status: 400,
    en: 'A listing lasts {{hours}} hours at most. List each day separately.',
    ja: '1件のイベントは{{hours}}時間までです。日ごとに分けて登録してください。',
  },
  invalid_time: {
    status: 400,
    en: 'Enter a time like 18:00. For 1 a.m. the next day, write 25:00.',
    ja: '「18:00」の形で時刻を入力してください。翌日の午前1時は「25:00」と入力できます。',
  },
  already_listed: {
    status: 409,
    en: 'This event is already listed at the same venue and time.',
    ja: '同じ会場・日時のイベントがすでに登録されています。',
  },
  listing_cancelled: {
    status: 409,
    en: "This event has been cancelled, so it can't be changed.",
    ja: '中止になったイベントは変更できません。',
  },
  import_too_large: {
    status: 413,
    en: 'The file is over {{megabytes}} MB. Split it and import each part.',
    ja: 'ファイルが{{megabytes}}MBを超えています。分割して登録してください。',
  },
  import_too_many_rows: {
    status: 413,
    en: 'One import takes up to {{rows}} rows. Split the file and import each part.',
    ja: '一度に登録できるのは{{rows}}行までです。分割して登録してください。',
  },
  workbook_too_large: {
    status: 413,
    en: 'This workbook holds too much to open. Copy just the listings into a new one.',
    ja: 'ブックの内容が大きすぎて開けません。登録する行だけを新しいブックにコピーしてください。',
  },
  unreadable_workbook: {
    status: 400,
    en: "This file can't be opened. Save it as .xlsx without a password, or as CSV.",
    ja: 'ファイルを開けません。パスワードなしの .xlsx か CSV で保存し直してください。',
  },
  not_utf8: {
    status: 400,
    en: "This file's encoding is not UTF-8. If Excel saved it, choose Shift_JIS; otherwise save it again as CSV UTF-8.",
    ja: '文字コードが UTF-8 ではありません。Excel で保存した CSV なら「Shift_JIS」を選ぶか、「CSV UTF-8」で保存し直してください。',
  },
  not_shift_jis: {
    status: 400,
    en: "This file's encoding is not Shift_JIS. Choose UTF-8.",
    ja: '文字コードが Shift_JIS ではありません。「UTF-8」を選んでください。',
  },
  unclosed_quote: {
    status: 400,
    en: 'A quotation mark (") in row {{row}} is never closed.',
    ja: '{{row}}行目の引用符（"）が閉じられていません。',
  },
  header_not_found: {
    status: 400,
    en: 'No header row was found. Put the column names above the listings: title, artists, category, venue, area, starts_at, ends_at.',
    ja: '見出し行が見つかりません。データの上に列名（タイトル、アーティスト、カテゴリ、会場、エリア、開始日時、終了日時）を入れてください。',
  },
  import_empty: {
    status: 400,
    en: 'There are no listings under the header row.',
    ja: '見出し行の下にデータがありません。',
  },
  import_has_errors: {
    status: 422,
    en: 'Nothing was imported. Correct the rows named and try again.',
    ja: 'エラーのある行があるため、1件も登録していません。修正してもう一度お試しください。',
  },
  missing_column: {
    status: 400,
    en: 'This column is missing from the header row.',
    ja: 'この列が見出し行にありません。',
  },
  repeated_column: {
    status: 400,
    en: 'Two columns have this meaning. Remove or rename one.',
    ja: '同じ意味の列が2つあります。片方を削除するか、列名を変えてください。',
  },
  extra_cells: {
    status: 400,
    en: 'This row has more cells than the header. Put quotation marks around text that contains the separator.',
    ja: '見出しよりセルが多い行です。区切り文字を含む値は引用符（"）で囲んでください。',
  },
  lone_cell: {
    status: 400,
    en: 'This row has only one cell filled. Complete it, or remove it if it is a note or subheading.',
    ja: 'セルが1つしか入力されていない行です。注記や小見出しであれば削除してください。',
  },
  date_in_text_column: {
    status: 400,
    en: 'The spreadsheet turned this text into a date. Format the cell as text and type it again.',
    ja: '文字が日付に変換されています。セルの書式を「文字列」にして入力し直してください。',
  },
  formula_error: {
    status: 400,
    en: "This cell shows a formula's error. Correct the formula or type the value.",
    ja: '数式がエラーになっています。数式を修正するか、値を直接入力してください。',
  },
  unknown_category: {
    status: 400,
    en: 'Use concert, festival, fan activity or entertainment.',
    ja: '「ライブ」「フェス」「推し活」「エンタメ」のいずれかを入力してください。',
  },
  unknown_area: {
    status: 400,
    en: 'Use the name of a prefecture, such as Tokyo or 東京都.',
    ja: '「東京都」「大阪」のように都道府県名を入力してください。',
  },
  ambiguous_date: {
    status: 400,
    en: 'Dates in this form are ambiguous. Put the four-digit year first, as in 2027/8/9.',
    ja: '年・月・日の順序を判断できない書き方です。「2027/8/9」のように4桁の年から入力してください。',
  },
  date_as_number: {
    status: 400,
    en: 'This is a plain number. Format the cell as a date and time.',
    ja: '数値になっています。セルの書式を日付・時刻にしてください。',
  },
  missing_day: {
    status: 400,
    en: 'This time has no date. Write both, as in 2027/8/8 18:00.',
    ja: '日付がありません。「2027/8/8 18:00」のように入力してください。',
  },
  missing_time: {
    status: 400,
    en: 'This date has no time. Write both, as in 2027/8/8 18:00.',
    ja: '時刻がありません。「2027/8/8 18:00」のように入力してください。',
  },
  wrong_weekday: {
    status: 400,
    en: "The weekday doesn't match the date. Check the year and the day.",
    ja: '日付と曜日が一致しません。年と日を確認してください。',
  },
};
