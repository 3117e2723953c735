import {
  drawDoor,
  pricePartLabel,
  ROOM_COLORS,
  SEAM_COLOR,
  type DoorLayer,
  type DoorLook,
  type PricePart,
} from '@doors/domain';
import { Box } from '@mui/material';
import { useId, type ReactNode } from 'react';
import { useFormats } from '../words/wording';
import { Facts } from './page';

/** A nested `svg` clips what it holds. */
function Layer({ layer: { url, image, clip, mirrored, oval } }: { layer: DoorLayer }) {
  const ovalId = useId();
  return (
    <svg {...clip} viewBox={`${clip.x} ${clip.y} ${clip.width} ${clip.height}`}>
      {oval && (
        <clipPath id={ovalId}>
          <rect {...clip} rx={clip.width / 2} ry={clip.height / 2} />
        </clipPath>
      )}
      <g clipPath={oval ? `url(#${ovalId})` : undefined}>
        <image
          href={url}
          {...image}
          preserveAspectRatio="none"
          transform={mirrored ? `translate(${2 * image.x + image.width}) scale(-1 1)` : undefined}
        />
      </g>
    </svg>
  );
}

/** The domain's layers, as SVG content in millimetres. */
export function DoorLayers({ look }: { look: DoorLook }) {
  const { layers, seam } = drawDoor(look);
  return (
    <>
      {layers.map((layer) => (
        <Layer key={layer.key} layer={layer} />
      ))}
      {seam && <rect {...seam} fill={SEAM_COLOR} />}
    </>
  );
}

interface DoorPictureProps {
  look: DoorLook;
  height?: number;
  /** Width over height, for a picture that is given no height. */
  shape?: number;
  width?: number | string;
  /** Without one, the picture is decoration. */
  label?: string;
}

const { wallLit, wallShade, floorFar, floorNear, skirting } = ROOM_COLORS;
const ROOM = `linear-gradient(transparent 89%, ${skirting} 0 92%, ${floorFar} 0, ${floorNear}),
  linear-gradient(110deg, ${wallLit}, ${wallShade})`;

export function DoorPicture({ look, height, shape, width = '100%', label }: DoorPictureProps) {
  const door = drawDoor(look);
  return (
    <Box
      borderRadius={1}
      flexShrink={0}
      position="relative"
      sx={{ width, height, aspectRatio: shape, background: ROOM }}
    >
      <svg
        viewBox={`0 0 ${door.width} ${door.height}`}
        preserveAspectRatio="xMidYMax"
        style={{ position: 'absolute', inset: '7% 4%', width: '92%', height: '86%' }}
        {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      >
        <rect width={door.width} height={door.height} fill={skirting} />
        <DoorLayers look={look} />
      </svg>
    </Box>
  );
}

interface ThumbProps {
  url: string | null | undefined;
  size?: number;
  children?: ReactNode;
}

export const Thumb = ({ url, size = 56, children }: ThumbProps) => (
  <Box
    display="grid"
    flexShrink={0}
    borderRadius={1}
    border={1}
    borderColor="divider"
    overflow="hidden"
    sx={{ width: size, height: size, placeItems: 'center', bgcolor: url ? wallShade : 'action.hover' }}
  >
    {url ? (
      <img src={url} alt="" loading="lazy" width={size - 2} height={size - 2} style={{ objectFit: 'contain' }} />
    ) : (
      children
    )}
  </Box>
);

export function PriceParts({ parts }: { parts: PricePart[] }) {
  const { language, price } = useFormats();
  return <Facts rows={parts.map((part) => [pricePartLabel(part, language), price(part.amount)])} />;
}
