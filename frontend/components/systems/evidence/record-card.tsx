import type { ClaimBadge, Patent, TestReport } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { mediaUri } from '@/services/media';
import { EvidenceLink } from './documents';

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
});

export interface RecordCardProps {
  kind: ClaimBadge['kind'];
  subject: string;
  record: Patent | TestReport;
  facts: [label: string, value: string][];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function RecordCard({ kind, subject, record, facts, style, children }: RecordCardProps) {
  const { t } = useTranslation();
  const { offline } = useCatalogStatus();
  const { isSample, documentUrl } = record;
  const registerUrl = 'registerUrl' in record && !isSample ? record.registerUrl : null;
  const notes = [
    isSample && t('systems.claims.sampleNote'),
    isSample && kind !== 'tested' && t('systems.claims.notInRegister'),
    offline && (documentUrl ?? registerUrl) && t('systems.claims.needsConnection'),
  ].filter(Boolean);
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
      {notes.length > 0 && (
        <Txt kind="caption" color="inkFaint">
          {notes.join(' ')}
        </Txt>
      )}
      {registerUrl && <EvidenceLink icon="open-outline" label={t('systems.claims.openRegister')} url={registerUrl} />}
      {documentUrl && (
        <EvidenceLink
          label={t(kind === 'tested' ? 'systems.claims.openReport' : 'systems.claims.openPatent')}
          url={mediaUri(documentUrl)}
        />
      )}
    </Card>
  );
}
