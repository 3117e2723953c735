import type { Diagram, Language } from '@doors/domain';
import fontkit from '@pdf-lib/fontkit';
import { degrees, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { renderDiagram } from '../../pictures/diagram-picture';
import { readFont } from '../../pictures/font';
import { sayIn } from './sample-system';

const MARGIN = 60;
const VALUE_X = 225;
const FOOT = 60;
const INK = rgb(0.06, 0.09, 0.16);
const FAINT = rgb(0.36, 0.42, 0.5);
const WARNING = rgb(0.73, 0.11, 0.11);

interface PdfContent {
  heading: string;
  title: string;
  rows: [label: string, value: string][];
  drawing?: Diagram;
}

/** One page that says three times over that it is a sample. It holds no time of making, so its bytes never vary. */
export async function samplePdf(language: Language, { heading, title, rows, drawing }: PdfContent): Promise<Buffer> {
  const say = sayIn(language);
  const sample = say('SAMPLE', 'ОБРАЗЕЦ');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`${sample}. ${heading}: ${title}`);
  pdf.registerFontkit(fontkit);
  // A PDF's built-in fonts have no Cyrillic. Inter goes in whole, since pdf-lib's subset of it loses letters.
  const font = await pdf.embedFont(language === 'ru' ? readFont() : StandardFonts.Helvetica, {
    features: { calt: false },
  });
  const page = pdf.addPage();
  page.setFont(font);
  const right = page.getWidth() - MARGIN;
  const write = (text: string, x: number, y: number, size: number, color = INK) =>
    page.drawText(text, { x, y, size, color, maxWidth: right - x, lineHeight: size * 1.3 });

  const warning = say(
    'This is invented. It grants no rights and proves nothing.',
    'Документ вымышлен, не даёт прав и ничего не подтверждает.',
  );
  write(`${sample}. ${warning}`, MARGIN, 780, 11, WARNING);
  write(heading, MARGIN, 730, 26);
  write(title, MARGIN, 702, 15);
  const rowHeight = drawing ? 28 : 50;
  rows.forEach(([label, value], at) => {
    const y = 655 - at * rowHeight;
    page.drawLine({ start: { x: MARGIN, y: y + 18 }, end: { x: right, y: y + 18 }, color: FAINT, thickness: 0.3 });
    write(label, MARGIN, y, 11, FAINT);
    write(value, VALUE_X, y, 11);
  });
  if (drawing) {
    const bytes = await renderDiagram(drawing, 3 * drawing.width)
      .jpeg()
      .toBuffer();
    const image = await pdf.embedJpg(new Uint8Array(bytes));
    const size = image.scaleToFit(right - MARGIN, 630 - FOOT - rows.length * rowHeight);
    page.drawImage(image, { ...size, x: (page.getWidth() - size.width) / 2, y: FOOT + 25 });
  }
  const replaced = say(
    "Staff replace this sample with the maker's own document.",
    'Сотрудники заменят этот образец документом производителя.',
  );
  write(replaced, MARGIN, FOOT, 10, FAINT);
  page.drawText(sample, { x: 130, y: 150, size: 120, color: WARNING, opacity: 0.1, rotate: degrees(45) });
  return Buffer.from(await pdf.save());
}
