import { columnHeader } from '@genchi/domain/eventImport';
import writeExcelFile from 'write-excel-file/node';

const WORDS = {
  ja: {
    listings: 'イベント',
    guide: '記入方法',
    guideHeader: ['列', '記入例', '書き方'],
    columns: {
      title: [
        '全国ツアー「星屑」',
        '1行に1公演。昼公演と夜公演、フェスの各日は行を分けます。',
      ],
      artists: ['星屑シアター; 月灯り', '複数あるときは「;」で区切ります。'],
      category: ['ライブ', 'ライブ、フェス、推し活、エンタメのいずれか。'],
      venue: ['日本武道館', '会場の名前。'],
      area: ['東京都', '都道府県名。'],
      starts_at: ['2027/8/8 18:00', '日本時間で、年から書きます。'],
      ends_at: ['21:00', '時刻だけでも構いません。翌日の午前1時は 25:00。'],
      keywords: [
        'ほしくず; ホシシア',
        '任意。読みがなやファンの間での呼び名。',
      ],
    },
  },
  en: {
    listings: 'Events',
    guide: 'How to fill it in',
    guideHeader: ['Column', 'Example', 'Notes'],
    columns: {
      title: [
        'Stardust Tour',
        'One show a row. A matinée, or each day of a festival, has its own.',
      ],
      artists: [
        'Stardust Theatre; Moonlight',
        'Separate names with semicolons.',
      ],
      category: [
        'concert',
        'concert, festival, fan activity or entertainment.',
      ],
      venue: ['Nippon Budokan', "The venue's name."],
      area: ['Tokyo', 'A prefecture.'],
      starts_at: ['2027/8/8 18:00', 'Japan time, with the year first.'],
      ends_at: [
        '21:00',
        'A time alone is enough. 25:00 is 1 a.m. the next day.',
      ],
      keywords: ['hoshikuzu; SDT', "Optional. Readings and fans' nicknames."],
    },
  },
};

const bold = value => ({ value, fontWeight: 'bold' });

/** The examples have a sheet of their own, so that none is imported by accident. */
export const writeTemplate = language => {
  const { listings, guide, guideHeader, columns } = WORDS[language];
  const guideRows = Object.entries(columns).map(([column, cells]) => [
    columnHeader(column, language),
    ...cells,
  ]);
  return writeExcelFile([
    {
      sheet: listings,
      data: [guideRows.map(([header]) => bold(header))],
      columns: guideRows.map(() => ({ width: 24 })),
      stickyRowsCount: 1,
    },
    {
      sheet: guide,
      data: [guideHeader.map(bold), ...guideRows],
      columns: [{ width: 16 }, { width: 32 }, { width: 72 }],
    },
  ]).toBuffer();
};
