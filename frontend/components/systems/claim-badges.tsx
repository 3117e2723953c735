import { badgesOf, type ClaimBadge, type DoorSystem } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACE, TARGET, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useClaims } from '@/hooks/use-claims';
import { Evidence } from './evidence/evidence';
import { CLAIM_LOOKS } from './evidence/record-card';

const useStyles = makeStyles((colors) => ({
  // The targets are taller than the pills, and reach into the space around the row.
  badges: { flexWrap: 'wrap', columnGap: SPACE.xs, rowGap: 0, marginVertical: -SPACE.s },
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: 2 },
  // With large text, "Sample" drops under the claim rather than cutting into it.
  pill: { gap: 0, flexWrap: 'wrap', overflow: 'hidden', alignItems: 'stretch', borderRadius: RADIUS.m },
  claim: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 6,
    backgroundColor: colors.wash,
  },
  sample: { flexGrow: 1, paddingLeft: 6, paddingRight: SPACE.s, backgroundColor: colors.notice },
  allSamples: {
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 6,
    borderRadius: RADIUS.m,
    backgroundColor: colors.notice,
  },
  shrink: { flexShrink: 1 },
  outlined: { borderWidth: 1, borderColor: colors.line },
}));

/** The claims that hold today. Each opens the records behind it. */
export function ClaimBadges({ system }: { system: DoorSystem }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const claims = useClaims(system);
  const [opened, setOpened] = useState<ClaimBadge['kind'] | null>(null);
  const badges = badgesOf(claims);
  if (badges.length === 0) return null;

  // One mark does for the row, unless a real claim stands beside a sample.
  const allSamples = badges.length > 1 && badges.every(({ isSample }) => isSample);
  const shown =
    opened === 'tested' ? { tests: claims.tests } : { patents: [...claims.patents, ...claims.applications] };
  return (
    <Row style={styles.badges}>
      {badges.map(({ kind, isSample }) => (
        <Press
          key={kind}
          aria-label={t(`systems.claims.${kind}`) + (isSample ? `, ${t('common.sample')}` : '')}
          accessibilityHint={t('systems.claims.opensEvidence')}
          style={styles.target}
          onPress={() => setOpened(kind)}
        >
          <Row style={styles.pill}>
            <Row style={styles.claim}>
              <Icon name={CLAIM_LOOKS[kind].icon} size={14} color="onWash" />
              <Txt kind="tag" color="onWash" style={styles.shrink}>
                {t(`systems.claims.${kind}`)}
              </Txt>
            </Row>
            {isSample && !allSamples && (
              <Row style={styles.sample}>
                <Txt kind="caption" color="onNotice">
                  {t('common.sample')}
                </Txt>
              </Row>
            )}
          </Row>
        </Press>
      ))}
      {allSamples && (
        <Row style={styles.allSamples}>
          <Txt kind="caption" color="onNotice">
            {t('systems.claims.samples')}
          </Txt>
        </Row>
      )}
      {badges.some(({ kind }) => kind === opened) && (
        <Sheet title={system.name} onClose={() => setOpened(null)}>
          <Evidence {...shown} style={styles.outlined} />
        </Sheet>
      )}
    </Row>
  );
}
