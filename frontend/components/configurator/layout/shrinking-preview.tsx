import { clamp } from '@doors/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useContentWidth } from '@/components/ui/layout';
import { Press } from '@/components/ui/press';
import { GUTTER, RADIUS, SPACE, TARGET } from '@/components/ui/tokens';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { Preview, PreviewButtons, SMALLEST_PREVIEW, THUMBNAIL_RATIO, type DoorActions } from '../preview';
import { DoorSummary } from './door-summary';

const LARGE_SHARE = 0.57;
const TALLEST_THUMBNAIL = 124;
/** The strip, and one row or one set of fields with its message. */
const LEFT_FOR_CHOICES = TARGET + 150;

/** The picture's two heights within `room`. With too little of it, as under a keyboard, both are a thumbnail's. */
export function previewHeights(room: number) {
  const spare = Math.round(Math.min(room * LARGE_SHARE, room - LEFT_FOR_CHOICES));
  const small = clamp(spare, TARGET, TALLEST_THUMBNAIL);
  return { large: spare < SMALLEST_PREVIEW ? small : spare, small };
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: GUTTER },
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  summary: { position: 'absolute', top: 0, right: 0 },
});

interface ShrinkingPreviewProps extends ReturnType<typeof previewHeights> {
  draft: DoorDraft;
  actions: DoorActions;
  /** From 0, the large picture, to 1, the thumbnail. */
  shrink: Animated.Value;
  isSmall: boolean;
}

/** The door is drawn once, large, and scaled down, so that scrolling renders none of its layers. */
export function ShrinkingPreview({ draft, actions, large, small, shrink, isSmall }: ShrinkingPreviewProps) {
  const { t } = useTranslation();
  const width = useContentWidth();
  const scale = small / large;
  const smallWidth = clamp(small * THUMBNAIL_RATIO, TARGET, width * scale);
  const { frame, picture } = useMemo(() => {
    const between = (...outputRange: number[]) => shrink.interpolate({ inputRange: [0, 1], outputRange });
    return {
      frame: {
        width: between(large > small ? width : smallWidth, smallWidth),
        height: between(large, small),
        borderRadius: between(large > small ? RADIUS.l : RADIUS.m, RADIUS.m),
      },
      picture: { transform: [{ scale: between(1, scale) }] },
    };
  }, [shrink, width, smallWidth, large, small, scale]);

  return (
    <View testID="door-preview" style={styles.stage}>
      {isSmall && (
        <View style={[styles.summary, { left: smallWidth + SPACE.m }]}>
          <DoorSummary draft={draft} height={small} actions={actions} />
        </View>
      )}
      <Animated.View style={[styles.frame, frame]}>
        <Animated.View style={picture}>
          <Preview draft={draft} width={width} height={large} />
          {!isSmall && <PreviewButtons {...actions} />}
        </Animated.View>
        {isSmall && (
          <Press aria-label={t('configurator.enlarge')} style={StyleSheet.absoluteFill} onPress={actions.onEnlarge} />
        )}
      </Animated.View>
    </View>
  );
}
