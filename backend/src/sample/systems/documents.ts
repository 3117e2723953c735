import {
  formatCount,
  formatMm,
  openingDrawing,
  openingSpans,
  TERMS,
  type Appraisal,
  type DoorSystem,
  type Language,
  type Patent,
  type Span,
  type TestReport,
} from '@doors/domain';
import { samplePdf } from './pdf';
import { sayIn } from './sample-system';

/** The writers of a sample system's PDFs. */
export function sampleDocuments(language: Language) {
  const say = sayIn(language);
  const terms = TERMS[language];
  const number = say('Number', 'Номер');
  const sheetTitle = say('Installation sheet', 'Монтажная схема');
  const day = (date: string) => say(date, date.split('-').reverse().join('.'));
  const span = ({ min, max }: Span) => `${min}–${formatMm(max, language)}`;
  const statuses = {
    pending: say('Not granted yet', 'Патент ещё не выдан'),
    granted: say('Granted', 'Выдан'),
    lapsed: say('Lapsed', 'Прекращён'),
  };

  const patent = (record: Patent) =>
    samplePdf(language, {
      heading: record.status === 'pending' ? say('Patent application', 'Заявка на патент') : say('Patent', 'Патент'),
      title: record.title,
      rows: [
        [number, record.number],
        [say('Kind', 'Вид'), terms.patentKind[record.kind]],
        [say('What is new', 'В чём новизна'), record.protects ?? '—'],
        [say('Office', 'Ведомство'), record.office],
        [say('Holder', 'Правообладатель'), record.holder],
        [say('Status', 'Статус'), statuses[record.status]],
        [say('Filed on', 'Дата заявки'), day(record.filedOn)],
        [say('Term ends on', 'Окончание срока'), record.expiresOn ? day(record.expiresOn) : '—'],
      ],
    });

  const report = (test: TestReport) =>
    samplePdf(language, {
      heading: say('Test report', 'Протокол испытаний'),
      title: test.subject,
      rows: [
        [number, test.reportNumber],
        [say('Standard', 'Стандарт'), test.standard],
        [say('Specimen', 'Что испытывали'), test.specimen],
        [say('Cycles', 'Циклы'), test.cycles === null ? '—' : formatCount(test.cycles, language)],
        [say('Result', 'Результат'), test.result],
        [
          test.isIndependent
            ? say('Independent laboratory', 'Независимая лаборатория')
            : say('In-house test', 'Собственное испытание'),
          test.laboratory,
        ],
        [say('Tested on', 'Дата испытания'), day(test.testedOn)],
      ],
    });

  function installationSheet({ name, figures }: Pick<DoorSystem, 'name' | 'figures'>, appraisal: Appraisal) {
    const openings = openingSpans({ movement: appraisal.movement, figures });
    const wall = formatMm(figures.minWallThicknessMm, language);
    const kg = figures.maxLeafWeightKg;
    return samplePdf(language, {
      heading: sheetTitle,
      title: name,
      rows: [
        [terms.measurement.widthMm, span(openings.widthMm)],
        [terms.measurement.heightMm, span(openings.heightMm)],
        [
          terms.measurement.wallThicknessMm,
          figures.minWallThicknessMm ? say(`At least ${wall}`, `От ${wall}`) : say('Any', 'Любая'),
        ],
        [say('Leaf weight', 'Вес полотна'), say(`Up to ${kg} kg`, `До ${kg} кг`)],
      ],
      drawing: openingDrawing(appraisal, language),
    });
  }

  return { patent, report, installationSheet, sheetTitle };
}
