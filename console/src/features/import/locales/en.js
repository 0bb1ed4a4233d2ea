export default {
  lead: 'List a whole tour from a spreadsheet. You see every row before anything is added.',
  template: 'Download template',
  source: { label: 'Source', file: 'File', paste: 'Paste cells' },
  file: {
    choose: 'Choose a file, or drop it here',
    limits: '.xlsx or CSV, up to {{megabytes}} MB and {{rows, number}} rows',
    replace: 'Choose or drop again to replace it',
    encoding: 'CSV encoding',
    encodingHint: 'Japanese Excel saves plain "CSV" as Shift_JIS.',
  },
  paste: {
    label: 'Pasted cells',
    placeholder: 'Copy the cells with their header row, and paste them here',
  },
  preview: 'Preview',
  summary: '{{added, number}} new, {{skipped, number}} skipped',
  nothingNew: 'Every row has been listed before, so there is nothing to add.',
  ignoredColumns: "These columns aren't imported: {{names, list}}",
  errors_one:
    'There is {{count}} error. Nothing is imported until it is corrected.',
  errors_other:
    'There are {{count, number}} errors. Nothing is imported until all are corrected.',
  column: {
    row: 'Row',
    column: 'Column',
    value: 'Value',
    problem: 'What to change',
  },
  outcome: {
    new: 'New',
    past: 'New, already over',
    listed: 'Already listed',
    repeated: 'Repeated row',
  },
  submit_one: 'List {{count}} event',
  submit_other: 'List {{count, number}} events',
  done_one: '{{count}} event listed',
  done_other: '{{count, number}} events listed',
};
