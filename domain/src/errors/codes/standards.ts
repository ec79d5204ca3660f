/** Why a row of an imported table is not an item. */
export const skippedRowCodes = {
  rowAboveHeader: 'Above the header row.',
  rowRepeatsHeader: 'Repeats the header row.',
  rowIsHeading: 'A heading: the section of the rows below.',
  rowHeadsNothing: 'No question here or below.',
  rowWithoutQuestion: 'No question in this row.',
  rowIsNumber: 'A bare number is no question.',
  rowIsTotal: 'A total or a signature line.',
  rowHasError: 'The cell holds a spreadsheet error in place of its text.',
  rowContinues: 'Part of the merged question above.',
} as const;

export const standardCodes = {
  ...skippedRowCodes,
  importEmpty: 'This file holds no text.',
  importNotATable: 'This file is not a table. Use an XLSX workbook, a CSV file or tab-separated text.',
  importOldWorkbook: 'This is an old or password-protected Office file. Save it as XLSX without a password.',
  importDamaged: 'This workbook is damaged. Open it in a spreadsheet and save it again as XLSX.',
  importUnpacksTooLarge: 'This workbook unpacks to more than the limit of {{max}} MB.',
  importTooManyRows: 'This file has more than the limit of {{max}} rows.',
  importTooManyCells: 'This file spans more than the limit of {{max}} cells. Delete what is not needed.',
  importTooManyItems: 'This table has {{total}} items, and the limit is {{max}}. Split it.',
  importTooMuchText: 'This table holds more than the limit of {{max}} MB of text. Split it.',
  importOpenQuote: 'A quotation mark opened in row {{row}} is never closed.',
  importRaggedRow:
    'Row {{row}} has more cells than the header. Put quotation marks around text that holds the separator.',
  importCellTooLong: 'Cell {{cell}} is longer than the limit of {{max}} characters.',
  importBadCell: 'Cell {{cell}} holds a character that cannot be read. Save the file as XLSX or CSV UTF-8.',
  importNoHeader: 'No header such as “Question” or “Text” was found. Choose the columns.',
  importUnknownSheet: 'The workbook has no sheet of this name.',
  importUnknownColumn: 'The sheet has no such column.',
} as const;
