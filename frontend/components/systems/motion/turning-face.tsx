import { artOffsetOf, facesAt, FLUSH_PULL, slides, type DoorLook, type Face, type Linkage } from '@doors/domain';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { DoorArt } from '@/components/door/door-art';

/** Any distance gives the same picture, provided that a face's turn about it stays under a right angle. */
const PERSPECTIVE_MM = 2400;

const styles = StyleSheet.create({
  face: { position: 'absolute', top: 0 },
  turned: { flex: 1, overflow: 'hidden' },
  pull: { position: 'absolute', borderRadius: 4, backgroundColor: FLUSH_PULL.color },
  shade: { backgroundColor: 'black' },
});

/**
 * A face as two nested transforms. Android always takes a view's own middle as the vanishing point, so the inner view
 * only turns, which gives the taper, and the outer one stretches and moves the flat result.
 */
export function faceTransforms({ centreX, scale, across, depth }: Face, pointsPerMm: number) {
  'worklet';
  const turn = -Math.asin(depth * PERSPECTIVE_MM);
  return {
    outer: [{ translateX: centreX * pointsPerMm }, { scaleX: (scale * across) / Math.cos(turn) }, { scaleY: scale }],
    inner: [{ perspective: PERSPECTIVE_MM * pointsPerMm }, { rotateY: `${turn.toFixed(5)}rad` }],
  };
}

interface TurningFaceProps {
  faces: SharedValue<Face[]>;
  at: number;
  closed: Face;
  artOffsetMm: number;
  look: DoorLook;
  scale: number;
  hasPull: boolean;
}

function TurningFace({ faces, at, closed, artOffsetMm, look, scale, hasPull }: TurningFaceProps) {
  const outer = useAnimatedStyle(() => ({ transform: faceTransforms(faces.get()[at] ?? closed, scale).outer }));
  const inner = useAnimatedStyle(() => ({ transform: faceTransforms(faces.get()[at] ?? closed, scale).inner }));
  const dimmed = useAnimatedStyle(() => ({ opacity: (faces.get()[at] ?? closed).shade }));
  const width = closed.widthMm * scale;
  const box = { left: (look.widthMm * scale - width) / 2, width, height: Math.round(look.heightMm * scale) };
  const { leftMm, bottomMm, widthMm, heightMm } = FLUSH_PULL;
  const pull = { left: leftMm * scale, bottom: bottomMm * scale, width: widthMm * scale, height: heightMm * scale };
  return (
    <Animated.View style={[styles.face, box, outer]}>
      <Animated.View style={[styles.turned, inner]}>
        <View style={[styles.face, { left: -artOffsetMm * scale }]}>
          <DoorArt look={look} scale={scale} part="leaf" />
        </View>
        {hasPull && <View style={[styles.pull, pull]} />}
        <Animated.View style={[StyleSheet.absoluteFill, styles.shade, dimmed]} />
      </Animated.View>
    </Animated.View>
  );
}

interface TurningLeafProps extends Pick<TurningFaceProps, 'look' | 'scale'> {
  linkage: Linkage;
  open: SharedValue<number>;
}

/** A door's leaf in perspective, within a parent that is the closed leaf's box. */
export function TurningLeaf({ linkage, open, look, scale }: TurningLeafProps) {
  const faces = useDerivedValue(() => facesAt(linkage, open.get()));
  const atRest = facesAt(linkage, 0);
  const bareFinish = { ...look, glassUrl: null, decorUrl: null, reliefUrl: null, handleUrl: null };
  return atRest.map((closed, at) => (
    <TurningFace
      key={at}
      faces={faces}
      at={at}
      closed={closed}
      artOffsetMm={artOffsetOf(atRest, at)}
      look={at === 0 ? bareFinish : look}
      scale={scale}
      hasPull={at > 0 && slides(linkage.movement)}
    />
  ));
}
