import { GRAINY_FROM } from '@doors/domain';
import { Alert, Box } from '@mui/material';
import { useStockArt } from '../api/art';
import { stockLook } from '../doors/looks';
import { Waiting } from '../parts/failure';
import { DoorPicture } from '../parts/pictures';
import { useLanguage } from '../words/wording';
import type { LeafArt, PhotoDoor } from './photo-door';
import { usePhotoWords } from './words';

interface ThreeFinishesProps {
  art: LeafArt | undefined;
  /** Shown first, for comparison. */
  photoUrl?: string;
}

const TILE_SHAPE = 0.44;

/** A leaf in white, oak and dark. */
export function ThreeFinishes({ art, photoUrl }: ThreeFinishesProps) {
  const words = usePhotoWords();
  const language = useLanguage();
  const stock = useStockArt();
  const { data } = stock;
  if (!data) return <Waiting query={stock} />;
  return (
    <Box display="grid" gridTemplateColumns={`repeat(${photoUrl ? 4 : 3}, minmax(0, 1fr))`} gap={0.75}>
      {photoUrl && (
        <img
          src={photoUrl}
          alt={words.photo}
          loading="lazy"
          style={{ width: '100%', aspectRatio: TILE_SHAPE, objectFit: 'contain' }}
        />
      )}
      {art &&
        data.finishes.map(({ id, name, layerUrl }) => (
          <DoorPicture
            key={id}
            look={{ ...stockLook(data, art), colorUrl: layerUrl }}
            shape={TILE_SHAPE}
            label={name[language]}
          />
        ))}
    </Box>
  );
}

export function PhotoAdvice({ door }: { door?: PhotoDoor | null }) {
  const words = usePhotoWords();
  const advice = [door && door.grain > GRAINY_FROM && words.grainy, door?.handleGuessed && words.noHandle];
  return advice.filter(Boolean).map((text, at) => (
    <Alert key={at} severity="info" role="status">
      {text}
    </Alert>
  ));
}
