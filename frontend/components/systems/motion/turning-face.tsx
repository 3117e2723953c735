import { artOffsetOf, facesAt, FLUSH_PULL, slides, type DoorLook, type Face, type Linkage } from '@doors/domain';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { DoorArt } from '@/components/door/door-art';

/** Any distance gives the same picture, provided that a face's turn about it stays under a right angle. */
const PERSPECTIVE_MM = 2400;

const styles = StyleSheet.create({
  face: { position: 'absolute', top: 0 },
  turned: { flex: 1 },
  clip: { overflow: 'hidden' },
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

interface FaceProps {
  faces: SharedValue<Face[]>;
  at: number;
  closed: Face;
  look: DoorLook;
  scale: number;
}

function boxOf({ closed, look, scale }: FaceProps) {
  const width = closed.widthMm * scale;
  return { left: (look.widthMm * scale - width) / 2, width, height: Math.round(look.heightMm * scale) };
}

function Shade({ faces, at, closed }: FaceProps) {
  const dimmed = useAnimatedStyle(() => ({ opacity: (faces.get()[at] ?? closed).shade }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.shade, dimmed]} />;
}

/** The leaf's edge is too narrow to show a taper, so it is only moved and stretched. */
function Edge(props: FaceProps) {
  const { faces, at, closed, look, scale } = props;
  const moved = useAnimatedStyle(() => ({
    transform: faceTransforms({ ...(faces.get()[at] ?? closed), depth: 0 }, scale).outer,
  }));
  const bareFinish = { ...look, glassUrl: null, decorUrl: null, reliefUrl: null, handleUrl: null };
  return (
    <Animated.View style={[styles.face, styles.clip, boxOf(props), moved]}>
      <DoorArt look={bareFinish} scale={scale} part="leaf" />
      <Shade {...props} />
    </Animated.View>
  );
}

function Panel({ artOffsetMm, hasPull, ...props }: FaceProps & { artOffsetMm: number; hasPull: boolean }) {
  const { faces, at, closed, look, scale } = props;
  const outer = useAnimatedStyle(() => ({ transform: faceTransforms(faces.get()[at] ?? closed, scale).outer }));
  const inner = useAnimatedStyle(() => ({ transform: faceTransforms(faces.get()[at] ?? closed, scale).inner }));
  const { leftMm, bottomMm, widthMm, heightMm } = FLUSH_PULL;
  const pull = { left: leftMm * scale, bottom: bottomMm * scale, width: widthMm * scale, height: heightMm * scale };
  return (
    <Animated.View style={[styles.face, boxOf(props), outer]}>
      <Animated.View style={[styles.turned, styles.clip, inner]}>
        <View style={[styles.face, { left: -artOffsetMm * scale }]}>
          <DoorArt look={look} scale={scale} part="leaf" />
        </View>
        {hasPull && <View style={[styles.pull, pull]} />}
        <Shade {...props} />
      </Animated.View>
    </Animated.View>
  );
}

interface TurningLeafProps extends Pick<FaceProps, 'look' | 'scale'> {
  linkage: Linkage;
  open: SharedValue<number>;
}

/** A door's leaf in perspective, within a parent that is the closed leaf's box. */
export function TurningLeaf({ linkage, open, look, scale }: TurningLeafProps) {
  const faces = useDerivedValue(() => facesAt(linkage, open.get()));
  const atRest = facesAt(linkage, 0);
  return atRest.map((closed, at) => {
    const face = { faces, at, closed, look, scale };
    if (at === 0) return <Edge key={at} {...face} />;
    return <Panel key={at} {...face} artOffsetMm={artOffsetOf(atRest, at)} hasPull={slides(linkage.movement)} />;
  });
}
