import { formatCount, TERMS, type Patent, type TestReport } from '@doors/domain';
import { degrees, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const MARGIN = 60;
const VALUE_X = 190;
const INK = rgb(0.06, 0.09, 0.16);
const FAINT = rgb(0.36, 0.42, 0.5);
const WARNING = rgb(0.73, 0.11, 0.11);

/** One page that says three times over that it is a sample. It holds no time of making, so its bytes never vary. */
async function sampleDocument(heading: string, title: string, rows: [string, string][]): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`SAMPLE. ${heading}: ${title}`);
  const page = pdf.addPage();
  const [plain, bold] = [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((name) =>
    pdf.embedStandardFont(name),
  );
  const right = page.getWidth() - MARGIN;
  const write = (text: string, x: number, y: number, size: number, color = INK, font = plain) =>
    page.drawText(text, { x, y, size, color, font, maxWidth: right - x, lineHeight: size * 1.3 });

  page.drawText('SAMPLE', { x: 130, y: 150, size: 140, font: bold, color: WARNING, opacity: 0.1, rotate: degrees(45) });
  write('SAMPLE. This record is invented. It grants no rights and proves no result.', MARGIN, 780, 11, WARNING, bold);
  write(heading, MARGIN, 720, 26, INK, bold);
  write(title, MARGIN, 692, 15);
  rows.forEach(([label, value], at) => {
    const y = 630 - at * 50;
    page.drawLine({ start: { x: MARGIN, y: y + 20 }, end: { x: right, y: y + 20 }, color: FAINT, thickness: 0.3 });
    write(label, MARGIN, y, 11, FAINT);
    write(value, VALUE_X, y, 11);
  });
  write("Staff replace this sample with the maker's own document on the admin page.", MARGIN, 60, 10, FAINT);
  return Buffer.from(await pdf.save());
}

export const patentDocument = (patent: Patent) =>
  sampleDocument(patent.status === 'pending' ? 'Patent application' : 'Patent', patent.title, [
    ['Number', patent.number],
    ['Kind', TERMS.en.patentKind[patent.kind]],
    ['Office', patent.office],
    ['Holder', patent.holder],
    ['Status', patent.status],
    ['Filed on', patent.filedOn],
    ['Term ends on', patent.expiresOn ?? 'Not granted yet'],
  ]);

export const reportDocument = (test: TestReport) =>
  sampleDocument('Test report', test.subject, [
    ['Number', test.reportNumber],
    ['Standard', test.standard],
    ['Specimen', test.specimen],
    ['Cycles', test.cycles === null ? 'Not a cycle test' : formatCount(test.cycles, 'en')],
    ['Result', test.result],
    ['Laboratory', `${test.laboratory} (${test.isIndependent ? 'independent' : 'in-house'})`],
    ['Tested on', test.testedOn],
  ]);
