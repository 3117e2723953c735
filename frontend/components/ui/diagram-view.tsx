import { labelProps, pathProps, type Diagram } from '@doors/domain';
import Svg, { Path, Text } from 'react-native-svg';
import { FONTS, usePalette } from './tokens';

/** A domain diagram in the current theme. It is decoration: the words beside it say the same. */
export function DiagramView({ diagram, width }: { diagram: Diagram; width: number }) {
  const colors = usePalette();
  const height = (width * diagram.height) / diagram.width;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${diagram.width} ${diagram.height}`}>
      {diagram.shapes.map((shape, at) => (
        <Path key={at} {...pathProps(shape, colors)} />
      ))}
      {diagram.labels?.map((label, at) => (
        <Text key={at} fontFamily={FONTS.regular} {...labelProps(label, colors)}>
          {label.text}
        </Text>
      ))}
    </Svg>
  );
}
