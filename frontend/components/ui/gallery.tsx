import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { Picture } from './picture';
import { Press } from './press';
import { useContentWidth } from './layout';
import { RADIUS, SPACE, TARGET, makeStyles } from './tokens';

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.l },
  fill: { flex: 1 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s, marginTop: SPACE.s },
  thumbnail: {
    width: TARGET + 8,
    height: TARGET + 8,
    padding: 2,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.link },
  small: { flex: 1, borderRadius: RADIUS.s },
}));

/** Pictures to swipe through, as wide as the page, with thumbnails for those who do not swipe. */
export function Gallery({
  urls,
  aspect,
  label,
  ...given
}: {
  urls: string[];
  aspect: number;
  label: string;
  width?: number;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const contentWidth = useContentWidth();
  const width = given.width ?? contentWidth;
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  const size = { width, height: Math.round(width / aspect) };
  if (urls.length < 2) return <Picture url={urls[0]} label={label} style={[styles.frame, size]} />;

  return (
    <View>
      <GestureHandlerRootView accessible role="img" aria-label={label} style={[styles.frame, size]}>
        <Carousel
          ref={carousel}
          data={urls}
          loop={false}
          itemSize={width}
          style={size}
          onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
          onSnapToItem={setShown}
          renderItem={({ item }) => <Picture url={item} style={styles.fill} />}
        />
      </GestureHandlerRootView>
      <View role="radiogroup" aria-label={label} style={styles.thumbnails}>
        {urls.map((url, index) => (
          <Press
            key={index}
            role="radio"
            aria-checked={index === shown}
            aria-label={t('common.pictureOf', { at: index + 1, total: urls.length })}
            style={[styles.thumbnail, index === shown && styles.chosen]}
            onPress={() => {
              setShown(index);
              carousel.current?.scrollTo({ index, animated: true });
            }}
          >
            <Picture url={url} style={styles.small} />
          </Press>
        ))}
      </View>
    </View>
  );
}
