import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { Press } from './press';
import { RADIUS, SPACE, TARGET, makeStyles } from './tokens';

const useStyles = makeStyles((colors) => ({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.l },
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, paddingTop: SPACE.s },
  thumbnail: { padding: 2, borderRadius: 14, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.link },
  small: { overflow: 'hidden', borderRadius: RADIUS.s },
}));

/** An upward drag that starts on the picture scrolls the page. */
function takeOnlySidewaysDrags(pan: CarouselPanGesture) {
  pan.activeOffsetX([-10, 10]).failOffsetY([-15, 15]);
  pan.config.touchAction = 'pan-y';
}

interface SlidesProps {
  count: number;
  renderSlide: (index: number, size: { width: number; height: number }) => ReactElement;
  width: number;
  height: number;
  label: string;
  shown: number;
  onShow: (index: number) => void;
}

/** Pictures to swipe through, with thumbnails for those who do not swipe. */
export function Slides({ count, renderSlide, width, height, label, shown, onShow }: SlidesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const carousel = useRef<CarouselRef>(null);
  const [first] = useState(shown);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== shown) carousel.current?.scrollTo({ index: shown, animated: false });
  }, [shown]);
  const size = { width, height };
  const frame = { accessible: true, role: 'img', 'aria-label': label } as const;
  if (count < 2)
    return (
      <View {...frame} style={[styles.frame, size]}>
        {renderSlide(0, size)}
      </View>
    );

  const shrink = (TARGET - SPACE.xs) / Math.min(width, height);
  const indexes = Array.from({ length: count }, (_, index) => index);
  return (
    <View>
      <GestureHandlerRootView {...frame} style={[styles.frame, size]}>
        <Carousel
          ref={carousel}
          data={indexes}
          defaultIndex={first}
          loop={false}
          itemSize={width}
          style={size}
          onConfigurePanGesture={takeOnlySidewaysDrags}
          onSnapToItem={onShow}
          renderItem={({ item }) => renderSlide(item, size)}
        />
      </GestureHandlerRootView>
      <ScrollView horizontal role="radiogroup" aria-label={label} contentContainerStyle={styles.thumbnails}>
        {indexes.map((index) => (
          <Press
            key={index}
            role="radio"
            aria-checked={index === shown}
            aria-label={t('common.pictureOf', { at: index + 1, total: count })}
            style={[styles.thumbnail, index === shown && styles.chosen]}
            onPress={() => onShow(index)}
          >
            <View aria-hidden style={styles.small}>
              {renderSlide(index, { width: width * shrink, height: height * shrink })}
            </View>
          </Press>
        ))}
      </ScrollView>
    </View>
  );
}
