export const IMPORT_LIMITS = { megabytes: 5, rows: 5000 };
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

export const CSV_ENCODINGS = { 'utf-8': 'UTF-8', shift_jis: 'Shift_JIS' };

/** By English header: the event field that a column fills, its Japanese header, and others that are understood. */
export const IMPORT_COLUMNS = {
  title: {
    field: 'title',
    ja: 'タイトル',
    others: [
      'イベント名',
      '公演名',
      '公演タイトル',
      'event',
      'event name',
      'event title',
    ],
  },
  artists: {
    field: 'artistNames',
    ja: 'アーティスト',
    others: [
      'アーティスト名',
      '出演',
      '出演者',
      '出演アーティスト',
      'artist',
      'artist name',
      'artist names',
    ],
  },
  category: {
    field: 'category',
    ja: 'カテゴリ',
    others: ['カテゴリー', 'ジャンル', '種別', '種類', '区分', '分類'],
  },
  venue: { field: 'venueName', ja: '会場', others: ['会場名', 'venue name'] },
  area: {
    field: 'area',
    ja: 'エリア',
    others: ['都道府県', '地域', '開催地', 'prefecture'],
  },
  date: {
    ja: '公演日',
    others: ['日付', '開催日', '日程'],
    optional: true,
  },
  starts_at: {
    field: 'startsAt',
    ja: '開始日時',
    others: [
      '開始',
      '開始時刻',
      '開始時間',
      '開演',
      '開演日時',
      '開演時刻',
      '開演時間',
      'start',
      'starts',
      'start time',
    ],
  },
  ends_at: {
    field: 'endsAt',
    ja: '終了日時',
    others: [
      '終了',
      '終了時刻',
      '終了時間',
      '終演',
      '終演日時',
      '終演時刻',
      '終演時間',
      'end',
      'ends',
      'end time',
    ],
  },
  keywords: {
    field: 'keywords',
    ja: 'キーワード',
    others: ['検索キーワード', '検索ワード', 'keyword'],
    optional: true,
  },
};

export const columnHeader = (column, language) =>
  language === 'ja' ? IMPORT_COLUMNS[column].ja : column;
