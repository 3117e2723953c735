import { clamp, OPTION_KINDS } from '@doors/domain';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Animated, type NativeScrollEvent, type ScrollView, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { FIELD_SECTIONS, isFieldSection, type LinkedSection, type Section } from './sections';
import { useScrollRest } from './use-scroll-rest';

const SECTIONS: Section[] = [...OPTION_KINDS, ...FIELD_SECTIONS];
/** A section is the current one from when its title is this near the strip. */
const NEAR = 48;
/** The summary takes the place of the picture's buttons once it has shrunk this far. */
const SMALL_FROM = 0.6;
/** A loss of height this large is the keyboard's doing. */
const KEYBOARD = 100;
/** Kept in view beneath a section, for the fields or the message that are about to appear. */
const SPARE = 110;
/** In a list lower than this, a section's title makes way for its fields and their error. */
const CRAMPED = 140;
const TITLE = 30;

interface SectionScrollOptions {
  links: LinkedSection[];
  /** The list's own, under the thumbnail and the strip. */
  height: number;
  /** How much height the picture gives up for the fields. */
  travel: number;
  startAt?: Section;
}

/**
 * The list runs beneath the picture, and starts `travel` lower than its frame. As the first field reaches the strip it
 * pushes the picture smaller, so nothing moves under the finger and the list's own height never changes.
 */
export function useSectionScroll(
  list: RefObject<ScrollView | null>,
  { links, height, travel, startAt }: SectionScrollOptions,
) {
  const reducedMotion = useReducedMotion();
  const { atRest, holdProps } = useScrollRest();
  const [shrink] = useState(() => new Animated.Value(0));
  const [isSmall, setIsSmall] = useState(false);
  const [current, setCurrent] = useState<LinkedSection>('color');
  // Heights rather than places, since a browser reports a change of size but not a move.
  const heights = useRef<Partial<Record<Section, number>>>({});
  const place = useRef({ line: 0, shrunk: 0, height });
  const focused = useRef<Section>(null);
  const awaited = useRef(startAt ?? null);

  const isCramped = height < CRAMPED;
  const above = (section: Section) => SECTIONS.slice(0, SECTIONS.indexOf(section));
  const topOf = (section: Section) => above(section).reduce((top, each) => top + (heights.current[each] ?? 0), 0);

  const show = (section: Section, animated = !reducedMotion) => {
    const isMeasured = [...above(section), section].every((each) => each in heights.current);
    awaited.current = isMeasured ? null : section;
    const skipped = isCramped ? clamp((heights.current[section] ?? 0) - height, 0, TITLE) : 0;
    const y = topOf(section) + skipped + (isFieldSection(section) ? travel : 0);
    if (isMeasured) list.current?.scrollTo({ y, animated });
  };

  /** Shows a section only if it is not in view, and at once, since a key would stop an animated scroll halfway. */
  const reveal = (section: Section) => {
    const { line, shrunk } = place.current;
    const top = topOf(section) - line;
    if (top < -1 || top + (heights.current[section] ?? 0) + SPARE > height - travel * (1 - shrunk))
      show(section, false);
  };

  const keepPlace = useEffectEvent(() => {
    const { line, height: before } = place.current;
    place.current.height = height;
    if (focused.current && before - height > KEYBOARD) show(focused.current, false);
    else if (line > 0)
      list.current?.scrollTo({ y: line + (line + 1 < topOf('opening') ? 0 : travel), animated: false });
  });
  useEffect(() => keepPlace(), [height, travel]);

  const follow = ({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    const pushed = clamp(y - topOf('opening'), 0, travel);
    const shrunk = travel && pushed / travel;
    const line = y - pushed;
    const atEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
    if (shrunk !== place.current.shrunk) {
      shrink.setValue(shrunk);
      // A picture left halfway goes on to the size that it was heading for.
      const end = line + (shrunk > place.current.shrunk ? travel : 0);
      const isHalfway = pushed > 1 && pushed < travel - 1;
      atRest(isHalfway ? () => list.current?.scrollTo({ y: end, animated: !reducedMotion }) : undefined);
    }
    Object.assign(place.current, { line, shrunk });
    setIsSmall(shrunk > SMALL_FROM);
    const laidOut = links.filter((link) => link in heights.current);
    setCurrent(laidOut.findLast((link) => atEnd || topOf(link) <= line + NEAR) ?? 'color');
  };

  const sectionProps = (section: Section): ViewProps => ({
    onFocus: () => (focused.current = section),
    onBlur: () => (focused.current = null),
    onLayout: (event) => {
      heights.current[section] = event.nativeEvent.layout.height;
      if (awaited.current) show(awaited.current, false);
      else if (isCramped && focused.current === section) show(section, false);
    },
  });

  return { shrink, isSmall: isSmall || travel === 0, current, show, reveal, follow, holdProps, sectionProps };
}

export type SectionScroll = ReturnType<typeof useSectionScroll>;
