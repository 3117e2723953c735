import { formatCount, OPENINGS_A_DAY, yearsOfUse, type ClaimBadge, type Patent, type TestReport } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Card, Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { IconTile } from '@/components/ui/icon';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useLocale } from '@/hooks/use-locale';
import { useOpenLink } from '@/hooks/use-open-link';
import { longDate } from '@/locales/dates';
import { mediaUri } from '@/services/media';

export const CLAIM_LOOKS = {
  patented: { icon: 'ribbon', tint: 'blue' },
  applied: { icon: 'hourglass', tint: 'purple' },
  tested: { icon: 'shield-checkmark', tint: 'green' },
} as const;

const styles = StyleSheet.create({
  head: { gap: SPACE.m, alignItems: 'flex-start' },
  grow: { flex: 1, gap: 2 },
  titleLine: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  shrink: { flexShrink: 1 },
  facts: { gap: SPACE.s },
  link: { alignSelf: 'flex-start', marginVertical: -SPACE.s },
});

interface RecordCardProps {
  kind: ClaimBadge['kind'];
  subject: string;
  record: Patent | TestReport;
  facts: [label: string, value: string][];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function RecordCard({ kind, subject, record: { isSample, documentUrl }, facts, style, children }: RecordCardProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { offline } = useCatalogStatus();
  return (
    <Card style={style}>
      <Row style={styles.head}>
        <IconTile name={CLAIM_LOOKS[kind].icon} tint={CLAIM_LOOKS[kind].tint} size={48} />
        <View style={styles.grow}>
          <Row style={styles.titleLine}>
            <Txt kind="heading" role="heading" aria-level={2} style={styles.shrink}>
              {t(`systems.claims.${kind}`)}
            </Txt>
            {isSample && <Tag tone="notice" label={t('common.sample')} />}
          </Row>
          <Txt kind="small" color="inkSecond">
            {subject}
          </Txt>
        </View>
      </Row>
      {children}
      {facts.map(([label, value]) => (
        <View key={label} style={styles.facts}>
          <Fact label={label} value={value} />
          <Divider />
        </View>
      ))}
      {(isSample || (documentUrl && offline)) && (
        <Txt kind="caption" color="inkFaint">
          {[isSample && t('systems.claims.sampleNote'), documentUrl && offline && t('systems.claims.needsConnection')]
            .filter(Boolean)
            .join(' ')}
        </Txt>
      )}
      {documentUrl && (
        <ActionButton
          look="plain"
          role="link"
          icon="document-text-outline"
          label={t(kind === 'tested' ? 'systems.claims.openReport' : 'systems.claims.openPatent')}
          disabled={offline}
          style={styles.link}
          onPress={() => openLink(mediaUri(documentUrl))}
        />
      )}
    </Card>
  );
}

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
    />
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
