import type { Place, Store } from '@doors/domain';
import { Camera, LocationPuck, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/note';
import { GUTTER, RADIUS, SchemeContext, SPACE, makeStyles } from '@/components/ui/tokens';
import { mapboxToken } from '@/config/map';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { startMapbox } from '@/services/device/mapbox';
import { logger } from '@/services/logger';

const SHARE_OF_SCREEN = 0.32;

/** About a kilometre, so that a lone pin shows its neighbourhood and not just its roof. */
const MARGIN_DEGREES = 0.01;

const EDGE = SPACE.huge;
const PADDING = { paddingTop: EDGE, paddingRight: EDGE, paddingBottom: EDGE, paddingLeft: EDGE };

const useStyles = makeStyles((colors) => ({
  slot: { marginHorizontal: GUTTER, marginBottom: SPACE.s },
  frame: { overflow: 'hidden', borderRadius: RADIUS.l, backgroundColor: colors.card },
  fill: { flex: 1 },
  pin: { backgroundColor: colors.fill, borderWidth: 3, borderColor: colors.onFill },
}));

/** Aims the map at `places`. It moves only when they do, so that it never undoes the shopper's own panning. */
function Framing({ places }: { places: Place[] }) {
  const [lats, lons] = [places.map(({ lat }) => lat), places.map(({ lon }) => lon)];
  const north = Math.max(...lats) + MARGIN_DEGREES;
  const south = Math.min(...lats) - MARGIN_DEGREES;
  const east = Math.max(...lons) + MARGIN_DEGREES;
  const west = Math.min(...lons) - MARGIN_DEGREES;
  const bounds = useMemo(() => ({ ne: [east, north], sw: [west, south] }), [north, south, east, west]);
  return <Camera bounds={bounds} padding={PADDING} animationMode="none" animationDuration={0} />;
}

interface StoreMapProps {
  /** Nearest first, when there is a `place`. */
  stores: Store[];
  place: Place | null;
  onOpen: (storeId: string) => void;
}

function PinnedMap({ stores, place, onOpen }: StoreMapProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dark = useContext(SchemeContext) === 'dark';
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const [phase, setPhase] = useState<'starting' | 'loading' | 'drawn' | 'failed'>('starting');
  useEffect(() => {
    startMapbox(mapboxToken()).then(
      () => setPhase('loading'),
      (cause) => {
        logger.error('The map did not start', cause);
        setPhase('failed');
      },
    );
  }, []);

  if (phase === 'failed') return <Note icon="map" text={t('stores.mapFailed')} />;
  return (
    <View style={[styles.frame, { height }]}>
      {phase !== 'starting' && (
        <MapView
          style={styles.fill}
          styleURL={dark ? StyleURL.Dark : StyleURL.Street}
          scaleBarEnabled={false}
          pitchEnabled={false}
          rotateEnabled={false}
          onDidFinishLoadingMap={() => setPhase('drawn')}
          // One missing tile reports an error too, and must not take away a map that works.
          onMapLoadingError={() => setPhase((now) => (now === 'drawn' ? now : 'failed'))}
        >
          <Framing places={place ? [place, ...stores.slice(0, 1)] : stores} />
          {place && <LocationPuck />}
          {stores.map(({ id, name, lat, lon }) => (
            <MarkerView key={id} coordinate={[lon, lat]} allowOverlap allowOverlapWithPuck>
              <RoundButton
                icon="storefront"
                color="onFill"
                label={name}
                style={styles.pin}
                onPress={() => onOpen(id)}
              />
            </MarkerView>
          ))}
        </MapView>
      )}
    </View>
  );
}

/** The stores' pins and the shopper's position. A map that failed is tried again when the connection changes. */
export function StoreMap(map: StoreMapProps) {
  const styles = useStyles();
  const { offline } = useCatalogStatus();
  if (!mapboxToken() || map.stores.length === 0) return null;
  return (
    <View style={styles.slot}>
      <PinnedMap key={String(offline)} {...map} />
    </View>
  );
}
