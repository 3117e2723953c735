import { formatCount, OPENINGS_A_DAY, yearsOfUse, type Patent, type TestReport } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note } from '@/components/ui/note';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { longDate } from '@/locales/dates';
import { RecordCard, type RecordCardProps } from './record-card';

type Styled = Pick<RecordCardProps, 'style'>;

/** A patent in force, or an application. Take it from `useClaims`, which leaves out the rest. */
function PatentCard({ patent, style }: { patent: Patent } & Styled) {
  const { t } = useTranslation();
  const { terms, language } = useLocale();
  const until = patent.status === 'granted' && patent.expiresOn && longDate(patent.expiresOn, language);
  return (
    <RecordCard
      kind={until ? 'patented' : 'applied'}
      subject={patent.title}
      record={patent}
      style={style}
      facts={[
        [terms.patentKind[patent.kind], patent.number],
        [
          t('systems.claims.status'),
          until ? t('systems.claims.inForce', { date: until }) : t('systems.claims.notGranted'),
        ],
        [t('systems.claims.filed'), longDate(patent.filedOn, language)],
        [t(until ? 'systems.claims.holder' : 'systems.claims.applicant'), patent.holder],
        [t('systems.claims.office'), patent.office],
      ]}
    >
      {patent.protects ? (
        <View>
          <Txt kind="label">{t(until ? 'systems.claims.protects' : 'systems.claims.wouldProtect')}</Txt>
          <Txt kind="small">{patent.protects}</Txt>
        </View>
      ) : null}
    </RecordCard>
  );
}

function ReportCard({ report, style }: { report: TestReport } & Styled) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { cycles, laboratory, isIndependent } = report;
  const years = yearsOfUse(cycles ?? 0);
  return (
    <RecordCard
      kind="tested"
      subject={report.subject}
      record={report}
      style={style}
      facts={[
        [t('systems.claims.standard'), report.standard],
        [t('systems.claims.specimen'), report.specimen],
        [
          t('systems.claims.testedBy'),
          isIndependent ? t('systems.claims.independent', { name: laboratory }) : laboratory,
        ],
        [t('systems.claims.report'), `${report.reportNumber}, ${longDate(report.testedOn, language)}`],
      ]}
    >
      {cycles !== null && (
        <View>
          <Txt kind="title">{t('systems.claims.cycles', { count: cycles, figure: formatCount(cycles, language) })}</Txt>
          {years > 0 && (
            <Txt kind="small" color="inkSecond">
              {t('systems.claims.years', { count: years, daily: OPENINGS_A_DAY })}
            </Txt>
          )}
        </View>
      )}
      <Txt kind="small">{report.result}</Txt>
      {!isIndependent && <Note tone="neutral" icon="business" text={t('systems.claims.inHouse')} />}
    </RecordCard>
  );
}

/** A card for each record that backs a claim. */
export const Evidence = ({
  patents = [],
  tests = [],
  style,
}: { patents?: Patent[]; tests?: TestReport[] } & Styled) => (
  <>
    {patents.map((patent, at) => (
      <PatentCard key={at} patent={patent} style={style} />
    ))}
    {tests.map((report, at) => (
      <ReportCard key={at} report={report} style={style} />
    ))}
  </>
);
