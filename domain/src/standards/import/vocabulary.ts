import { fold } from '../../records';
import type { ImportField } from './types';

const LONGEST_LABEL = 60;

/** A short cell as labels are compared: without case, accents, punctuation, bracketed notes or plurals. */
export function labelOf(cell: string): string {
  if (cell === '' || cell.length > LONGEST_LABEL) return '';
  return fold(cell.replace(/#|№|n[°º]/gi, ' no '))
    .replace(/\(.*?\)/g, ' ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/([a-z]{3})s\b/g, '$1')
    .trim();
}

const labels = (...lines: string[]): string[] => lines.join(',').split(',').map(labelOf);

/**
 * Header names in English and Spanish, the surest first. A name such as "Item" or "Clause" holds the
 * question when nothing surer does, and the ref otherwise.
 */
export const HEADER_NAMES: Record<ImportField, string[]> = {
  question: labels(
    'question,pregunta,checkpoint,check point,punto de control,punto de verificación,checklist item',
    'text,texto,clause text,texto de la cláusula,requirement,requisito,criterion,criteria,criterio',
    'measurable element,elemento medible,element of performance,statement,enunciado,aspecto a evaluar',
    'description,descripción,indicator,indicador,check,item,element,elemento,clause,cláusula,standard,estándar',
  ),
  ref: labels(
    'ref,reference,referencia,ref no,reference no,reference number,clause ref,clause no,clause number',
    'clause,cláusula,code,código,numeral,item no,item number,question no,question number,standard no',
    'no,number,número,núm,nro,s no,sl no,sr no,id,item,standard,estándar',
  ),
  section: labels(
    'section,sección,area,area of concern,chapter,capítulo,category,categoría,domain,dominio,apartado',
    'heading,topic,theme,tema,group,grupo',
  ),
  guidance: labels(
    'guidance,orientación,guía,means of verification,medios de verificación,how to check,how to verify',
    'cómo verificar,instructions,instrucciones,evidence required,what to look for,help,hint,ayuda',
  ),
};

/** Words that give a column away inside a longer name, such as "Audit question". */
export const HEADER_WORDS: Record<ImportField, string[]> = {
  question: labels('question,pregunta,checkpoint,requirement,requisito,criterion,criteria,criterio'),
  ref: labels('ref,reference,referencia,code,código'),
  section: labels('section,sección'),
  guidance: labels('guidance,orientación,instructions,instrucciones'),
};

/** The column by which an export marks its rows, so that they are read back exactly as written. */
export const EXPORT_COLUMN = 'hqms_link';

const ANSWERS = new Set(
  labels(
    'yes,no,y,n,na,n/a,x,true,false,yes/no,y/n,compliant,non-compliant,not applicable,partial',
    'sí,sí/no,cumple,no cumple,no aplica,parcial',
  ),
);

/** Not "Signature", "Score" or "Compliance", which a real question or section may be called. */
const TOTALS = new Set(
  labels(
    'total,subtotal,sub total,grand total,section total,total score,overall score,section score',
    'maximum score,score obtained,overall compliance,percentage,signed by',
    'total general,puntuación total,puntaje total,porcentaje,firmado por',
  ),
);

export const isAnswer = (cell: string): boolean => ANSWERS.has(labelOf(cell));

/** Letters outside the Latin alphabet do not reach a label, so a cell with any is more than its label. */
export const isTotal = (cell: string): boolean =>
  TOTALS.has(labelOf(cell)) && !/[\u0370-\u1fff\u3040-\ud7ff]/.test(cell);

export const isBareNumber = (cell: string): boolean => /^[\d\s.,%/+-]+$/.test(cell) && /\d/.test(cell);

/** False for an empty cell, and for a dash, a tick or a rule drawn across the table. */
export const hasLetterOrDigit = (cell: string): boolean => /[\p{L}\p{N}]/u.test(cell);

export const isSpreadsheetError = (cell: string): boolean =>
  /^#(N\/[AD]|¡?(REF|VALUE|VALOR|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|¿?(NAME|NOMBRE)\?)$/.test(cell);

/** True for `1.10`, `ME A1.3` and `482.25(b)(1)`: a digit, and no word. */
export const looksLikeRef = (cell: string): boolean => /\d/.test(cell) && !/\p{L}{3}/u.test(cell);
