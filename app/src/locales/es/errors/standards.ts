import type { ErrorCodeOf } from '@hqms/domain/errors';

export const standards: Record<ErrorCodeOf<'standards'>, string> = {
  rowAboveHeader: 'Está encima de la fila de encabezado.',
  rowRepeatsHeader: 'Repite la fila de encabezado.',
  rowIsHeading: 'Un título: la sección de las filas siguientes.',
  rowHeadsNothing: 'No hay pregunta aquí ni debajo.',
  rowWithoutQuestion: 'No hay pregunta en esta fila.',
  rowIsNumber: 'Un número solo no es una pregunta.',
  rowIsTotal: 'Un total o una línea de firma.',
  rowHasError: 'La celda tiene un error de la hoja de cálculo en lugar de su texto.',
  rowContinues: 'Forma parte de la pregunta combinada de arriba.',
  importEmpty: 'Este archivo no contiene texto.',
  importNotATable:
    'Este archivo no es una tabla. Use un libro XLSX, un archivo CSV o texto separado por tabuladores.',
  importOldWorkbook: 'Es un archivo de Office antiguo o con contraseña. Guárdelo como XLSX sin contraseña.',
  importDamaged: 'Este libro está dañado. Ábralo en una hoja de cálculo y guárdelo de nuevo como XLSX.',
  importUnpacksTooLarge: 'Descomprimido, este libro supera el límite de {{max}} MB.',
  importTooManyRows: 'Este archivo supera el límite de {{max}} filas.',
  importTooManyCells: 'Este archivo supera el límite de {{max}} celdas. Elimine lo que no haga falta.',
  importTooManyItems: 'Esta tabla tiene {{total}} elementos y el límite es {{max}}. Divídala.',
  importTooMuchText: 'Esta tabla supera el límite de {{max}} MB de texto. Divídala.',
  importOpenQuote: 'Unas comillas abiertas en la fila {{row}} no se cierran.',
  importRaggedRow:
    'La fila {{row}} tiene más celdas que el encabezado. Ponga entre comillas el texto que contenga el separador.',
  importCellTooLong: 'La celda {{cell}} supera el límite de {{max}} caracteres.',
  importBadCell: 'La celda {{cell}} contiene un carácter ilegible. Guarde el archivo como XLSX o CSV UTF-8.',
  importNoHeader: 'No se encontró un encabezado como «Pregunta» o «Texto». Elija las columnas.',
  importUnknownSheet: 'El libro no tiene ninguna hoja con este nombre.',
  importUnknownColumn: 'La hoja no tiene esa columna.',
};
