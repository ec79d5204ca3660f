import ExcelJS from 'exceljs';

/** A checklist as hospitals keep one: a cover, a title, a merged heading over every ten questions, and a total. */
export async function checklistWorkbook(questions: number) {
  const book = new ExcelJS.Workbook();
  book.addWorksheet('Cover').addRow(['Ward round']);
  const sheet = book.addWorksheet('Round');
  sheet.addRows([['Ward round'], [], ['Reference No', 'Checkpoint', 'Met', 'Means of verification']]);
  for (let index = 0; index < questions; index++) {
    const [part, place] = [Math.floor(index / 10) + 1, (index % 10) + 1];
    if (place === 1) {
      const { number } = sheet.addRow([`Part ${part} of the ward`]);
      sheet.mergeCells(number, 1, number, 4);
    }
    const ref = place % 2 === 1 ? `${part}.${place}` : null;
    sheet.addRow([
      ref,
      `Checkpoint ${index + 1} is in good order`,
      null,
      place === 1 ? 'Look, then ask' : null,
    ]);
  }
  sheet.addRows([[], ['Total', null, 0]]);
  return Buffer.from(await book.xlsx.writeBuffer());
}
