import { fittingRows, offeredKinds, OPTION_KINDS } from '@doors/domain';
import { useDeferredValue, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingRows } from '@/components/ui/skeleton';
import { GUTTER, SPACE, makeStyles } from '@/components/ui/tokens';
import type { DoorDraft } from '@/hooks/use-door-draft';
import type { DoorActions } from '../preview';
import { OptionRow } from '../rows/option-row';
import { FieldSections } from './field-sections';
import { SectionStrip, STRIP_HEIGHT } from './section-strip';
import type { FieldSection, LinkedSection } from './sections';
import { previewHeights, ShrinkingPreview } from './shrinking-preview';
import { useSectionScroll, type SectionScroll } from './use-section-scroll';

/** The title and price bars, until the layout reports what is left. */
const USUAL_BARS = 139;
/** What shows whole under the large picture. The rest of the list follows the first frame. */
const FIRST_ROWS = OPTION_KINDS.slice(0, 1);

const useStyles = makeStyles((colors) => ({
  body: { flex: 1 },
  top: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, backgroundColor: colors.page },
  choices: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
}));

export type ChoiceListHandle = Pick<SectionScroll, 'show'>;

interface ChoiceListProps {
  draft: DoorDraft;
  /** Null when the picture has a pane of its own. */
  actions: DoorActions | null;
  /** Where the list opens, if not at its top. */
  startAt?: FieldSection;
  ref: Ref<ChoiceListHandle>;
}

/** Every choice, scrolling beneath the picture and the strip. */
export function ChoiceList({ draft, actions, startAt, ref }: ChoiceListProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height - insets.top - insets.bottom - USUAL_BARS);
  const { large, small } = actions ? previewHeights(room) : { large: 0, small: 0 };
  const travel = large - small;
  const isWhole = useDeferredValue(true, startAt !== undefined || travel === 0);

  const fittings = useMemo(() => fittingRows(draft.index), [draft.index]);
  const lastLinks: LinkedSection[] = fittings.length > 0 ? ['opening', 'fittings'] : ['opening'];
  const links = [...offeredKinds(draft.model, draft.index), ...lastLinks];
  const list = useRef<ScrollView>(null);
  const height = room - small - STRIP_HEIGHT;
  const { shrink, isSmall, current, show, reveal, follow, holdProps, sectionProps } = useSectionScroll(list, {
    links,
    height,
    travel,
    startAt,
  });
  useImperativeHandle(ref, () => ({ show }));
  // A browser scrolls a focused control into view, and must know what the picture covers.
  const frame = { marginTop: small + STRIP_HEIGHT, scrollPaddingTop: isSmall ? 0 : travel };

  return (
    <View style={styles.body} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}>
      <View style={styles.top}>
        {actions && <ShrinkingPreview {...{ draft, actions, large, small, shrink, isSmall }} />}
        <SectionStrip links={links} current={current} onShow={show} />
      </View>
      <ScrollView
        ref={list}
        testID="choices"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        style={frame}
        contentContainerStyle={[styles.choices, { paddingTop: travel }]}
        {...holdProps}
        onScroll={(event) => follow(event.nativeEvent)}
      >
        {(isWhole ? OPTION_KINDS : FIRST_ROWS).map((kind) => (
          <View key={kind} {...sectionProps(kind)}>
            <OptionRow key={draft.model.id} kind={kind} draft={draft} />
          </View>
        ))}
        <View style={{ minHeight: height }}>
          {isWhole ? (
            <FieldSections {...{ draft, fittings, startAt, reveal, sectionProps }} />
          ) : (
            <LoadingRows rows={1} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
