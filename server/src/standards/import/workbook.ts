import { Refusal } from '@hqms/domain/errors';
import { columnLetters, type Sheet } from '@hqms/domain/standards';
import readExcelFile from 'read-excel-file/universal';
import { unpackParts } from './archive';
import { surveyWorkbook, type SheetSurvey } from './survey';

const SIGNIFICANT_DIGITS = 15;

/** A number as the sheet shows it, so that a ref formatted as `1.10` or `007` does not become `1.1` or `7`. */
function shownNumber(value: number, format = ''): string {
  const [, whole, decimals = '', percent] = /^[#,]*(0{1,20})(?:\.(0{1,20}))?(%?)$/.exec(format) ?? [];
  if (!whole) return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  const digits = (percent ? value * 100 : value).toFixed(decimals.length);
  return digits.padStart(whole.length + (decimals ? decimals.length + 1 : 0), '0') + percent;
}

function shownRows(data: unknown[][], { numberFormats, failed, height, width }: SheetSurvey): string[][] {
  const letters = Array.from({ length: width }, (_, column) => columnLetters(column));
  return Array.from({ length: height }, (_, row) =>
    letters.map((letter, column) => {
      const value = data[row]?.[column];
      if (typeof value === 'string') return value;
      if (typeof value === 'boolean') return String(value).toUpperCase();
      if (value instanceof Date) return value.toISOString().slice(0, 10);
      const address = `${letter}${row + 1}`;
      if (typeof value === 'number') return shownNumber(value, numberFormats.get(address));
      return failed.has(address) ? '#VALUE!' : '';
    }),
  );
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const surveys = surveyWorkbook(await unpackParts(bytes));
    const sheets = await readExcelFile(new Blob([new Uint8Array(bytes)]));
    return sheets.flatMap(({ sheet: name, data }) => {
      const survey = surveys.get(name);
      return survey
        ? { name, rows: shownRows(data, survey), merges: survey.merges, hidden: survey.hidden }
        : [];
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('importDamaged');
  }
}
