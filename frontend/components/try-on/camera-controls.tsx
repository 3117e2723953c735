import { PALETTES, type ScreenPoint } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { useIsWide } from '@/components/ui/layout';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACE, TARGET, makeStyles, usePalette } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';

const SHUTTER = 80;
const WIDEST_BAR = 440;
const MARK = 24;
const ZOOM_STEP = 1.1;

const useStyles = makeStyles((colors) => ({
  bar: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  // Dark enough for white text over a white wall.
  glass: { backgroundColor: PALETTES.dark.scrim },
  pill: {
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: TARGET / 2,
  },
  // Taps go through the hint, since a corner of the doorway may lie under it.
  hint: {
    flex: 1,
    maxWidth: WIDEST_BAR,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: TARGET / 2,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  centred: { marginRight: TARGET + SPACE.s },
  controls: { width: '100%', maxWidth: WIDEST_BAR, alignSelf: 'center', pointerEvents: 'box-none' },
  side: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: SPACE.xs,
    borderColor: colors.onFill,
    backgroundColor: colors.scrim,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: colors.onFill },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    margin: -MARK / 2,
    borderRadius: RADIUS.pill,
    borderWidth: SPACE.xs,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));

function GlassButton(button: Parameters<typeof RoundButton>[0]) {
  return <RoundButton color="onFill" style={useStyles().glass} {...button} />;
}

export function CornerMark({ at }: { at: ScreenPoint }) {
  return <View testID="corner-mark" style={[useStyles().mark, { left: at.x, top: at.y }]} />;
}

export function HintBar({ hint, wrong }: { hint: string; wrong: boolean }) {
  const styles = useStyles();
  const stack = useStack();
  const isWide = useIsWide();
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <GlassButton icon="chevron-back" label={t('common.back')} onPress={() => stack.goBack()} />
      <Row style={[styles.side, isWide && styles.centred]}>
        <View aria-live="polite" style={styles.hint}>
          <Txt kind="label" center color={wrong ? 'bad' : 'ink'}>
            {hint}
          </Txt>
        </View>
      </Row>
    </Row>
  );
}

interface ShutterBarProps {
  ready: boolean;
  busy: boolean;
  onShoot: () => void;
  onMarkAgain: () => void;
  /** Does what a pinch does, for one hand or a mouse. */
  onZoom: (factor: number) => void;
}

export function ShutterBar({ ready, busy, onShoot, onMarkAgain, onZoom }: ShutterBarProps) {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useTranslation();
  return (
    <Row style={styles.controls}>
      <Row style={styles.side}>
        <Press disabled={busy} style={[styles.glass, styles.pill]} onPress={onMarkAgain}>
          <Txt kind="tag" color="onFill" center maxFontSizeMultiplier={1.15}>
            {t('tryOn.markAgain')}
          </Txt>
        </Press>
      </Row>
      <Press aria-label={t('tryOn.shoot')} aria-busy={busy} disabled={!ready} style={styles.ring} onPress={onShoot}>
        <View style={styles.disc}>{busy && <ActivityIndicator aria-hidden color={colors.fill} />}</View>
      </Press>
      <Row style={styles.side}>
        <GlassButton
          repeats
          icon="remove"
          label={t('tryOn.smaller')}
          disabled={busy}
          onPress={() => onZoom(1 / ZOOM_STEP)}
        />
        <GlassButton repeats icon="add" label={t('tryOn.larger')} disabled={busy} onPress={() => onZoom(ZOOM_STEP)} />
      </Row>
    </Row>
  );
}
