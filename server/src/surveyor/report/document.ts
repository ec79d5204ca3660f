import pdfmake from 'pdfmake';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { Words } from '../words';
import { box } from './blocks';
import { checklist } from './checklist';
import { findings } from './findings';
import { penFor, type Pen, type ReportSource } from './pen';
import { INK, MARGIN, TYPE, WIDTH } from './style';
import { conclusion, details, scoreBox, sealBox, sectionScores, stampOf, titleBlock } from './summary';
import { TYPEFACE } from './typeface';

// Users' text only ever becomes a `text` node. These make sure that nothing else could be fetched anyway.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(TYPEFACE).includes(path));
pdfmake.setFonts({ Roboto: TYPEFACE });

const PAGE_NUMBER_WIDTH = 80;

/** Each page says when it was issued and for which record, in case it is parted from the rest. */
function footer({ organisation, seal, today }: ReportSource, pen: Pen, page: number, pages: number): Content {
  const { words } = pen;
  const lines = [words.issued(pen.day(today), organisation.timeZone), seal.fingerprint ?? ''];
  return {
    margin: [MARGIN, 16, MARGIN, 0],
    columns: [
      { width: WIDTH - PAGE_NUMBER_WIDTH, stack: lines.map((line) => pen.text(line, TYPE.small)) },
      pen.text(words.page(page, pages), { ...TYPE.small, alignment: 'right' }),
    ],
  };
}

function header(source: ReportSource, pen: Pen, page: number): Content {
  if (page === 1) return { canvas: [{ type: 'rect', x: 0, y: 0, w: 596, h: 8, color: INK.accent }] };
  const { audit } = source;
  const parts = [stampOf(source, pen), audit.title, pen.name(audit.departmentId)];
  const text = pen.text(parts.filter(Boolean).join(' · '), TYPE.small);
  return { ...text, margin: [MARGIN, 26, MARGIN, 0] };
}

function definitionOf(source: ReportSource, words: Words): TDocumentDefinitions {
  const pen = penFor(source, words);
  const stamp = stampOf(source, pen);
  const title = titleBlock(source, pen);
  const body = [
    details(source, pen),
    scoreBox(source, pen),
    ...sealBox(source, pen),
    ...conclusion(source, pen),
    ...sectionScores(source, pen),
    ...findings(source, pen),
    ...checklist(source, pen),
  ];
  const notice = pen.lacksCharacters()
    ? [{ stack: [box([pen.text(words.missingCharacters)], INK.fairWash)], marginBottom: 8 }]
    : [];
  return {
    info: { title: source.audit.title, author: source.organisation.name, subject: words.report },
    language: words.locale,
    pageSize: 'A4',
    pageMargins: [MARGIN, 54, MARGIN, 60],
    defaultStyle: { font: 'Roboto', fontSize: 9.5, lineHeight: 1.15, color: INK.text },
    // pdfmake takes bytes too, though its types name only data addresses, which it is slow to read.
    images: Object.fromEntries(source.photos) as unknown as TDocumentDefinitions['images'],
    watermark: stamp ? { text: stamp, color: INK.muted, opacity: 0.08, bold: true } : undefined,
    header: (page) => header(source, pen, page),
    footer: (page, pages) => footer(source, pen, page, pages),
    content: [...title, ...notice, ...body],
  };
}

export const renderReport = (source: ReportSource, words: Words): Promise<Buffer> =>
  pdfmake.createPdf(definitionOf(source, words)).getBuffer();
