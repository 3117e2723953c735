import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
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

const indexesBelow = (count: number) => Array.from({ length: count }, (_, index) => index);

interface SlidesProps {
  count: number;
  renderSlide: (index: number, size: { width: number; height: number }) => ReactElement;
  width: number;
  height: number;
  label: string;
  shown: number;
  onShow: (index: number) => void;
}

function SwipedSlides({ count, renderSlide, width, height, shown, onShow }: SlidesProps) {
  const carousel = useRef<CarouselRef>(null);
  const [first] = useState(shown);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== shown) carousel.current?.scrollTo({ index: shown, animated: false });
  }, [shown]);
  const size = { width, height };
  return (
    <GestureHandlerRootView style={size}>
      <Carousel
        ref={carousel}
        data={indexesBelow(count)}
        defaultIndex={first}
        loop={false}
        itemSize={width}
        style={size}
        onConfigurePanGesture={takeOnlySidewaysDrags}
        onSnapToItem={onShow}
        renderItem={({ item }) => renderSlide(item, size)}
      />
    </GestureHandlerRootView>
  );
}

/** Pictures to swipe through, with thumbnails for those who do not swipe. */
export function Slides(props: SlidesProps) {
  const { count, renderSlide, width, height, label, shown, onShow } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  // The gesture and animation libraries take long to start, so the first frame has a still picture.
  const swipes = useDeferredValue(count > 1, false);
  const size = { width, height };
  const picture = (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
      {swipes ? <SwipedSlides {...props} /> : renderSlide(count > 1 ? shown : 0, size)}
    </View>
  );
  if (count < 2) return picture;

  const shrink = (TARGET - SPACE.xs) / Math.min(width, height);
  return (
    <View>
      {picture}
      <ScrollView horizontal role="radiogroup" aria-label={label} contentContainerStyle={styles.thumbnails}>
        {indexesBelow(count).map((index) => (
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
