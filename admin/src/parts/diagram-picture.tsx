import { labelProps, PALETTES, pathProps, type Diagram } from '@doors/domain';

/** On white in either theme, so that it prints as it shows. Without a label, it is decoration. */
export const DiagramPicture = ({ diagram, width, label }: { diagram: Diagram; width: number; label?: string }) => (
  <svg
    viewBox={`0 0 ${diagram.width} ${diagram.height}`}
    width={width}
    style={{ display: 'block', flexShrink: 0, maxWidth: '100%', borderRadius: 10, background: PALETTES.light.card }}
    {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
  >
    {diagram.shapes.map((shape, at) => (
      <path key={at} {...pathProps(shape, PALETTES.light)} />
    ))}
    {diagram.labels?.map((one, at) => (
      <text key={at} {...labelProps(one, PALETTES.light)}>
        {one.text}
      </text>
    ))}
  </svg>
);
