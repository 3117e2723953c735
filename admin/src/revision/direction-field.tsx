import { DIRECTIONS, directionPlan, directionText } from '@doors/domain';
import { Box, ToggleButton } from '@mui/material';
import { DiagramPicture } from '../parts/diagram-picture';
import { useLanguage } from '../words/wording';
import type { DoorFieldProps } from './door-fields';
import { useRevisionWords } from './words';

export function DirectionField({ choice, onChange }: DoorFieldProps) {
  const words = useRevisionWords();
  const language = useLanguage();
  const { leaves } = choice;
  return (
    <Box
      role="group"
      aria-label={words.door.caption.direction}
      display="grid"
      gap={1}
      gridTemplateColumns="repeat(auto-fit, minmax(100px, 1fr))"
    >
      {[...DIRECTIONS, null].map((direction, at) => {
        const { hinges, swing } = direction ?? { hinges: null, swing: null };
        return (
          <ToggleButton
            key={at}
            value={at}
            color="primary"
            selected={choice.hinges === hinges && choice.swing === swing}
            onChange={() => onChange({ hinges, swing })}
            sx={{
              flexDirection: 'column',
              justifyContent: direction ? 'flex-start' : 'center',
              gap: 1,
              p: 1,
              fontSize: 12,
              lineHeight: 1.3,
              color: 'text.primary',
              '&.Mui-selected': { boxShadow: 'inset 0 0 0 2px' },
            }}
          >
            {direction && <DiagramPicture diagram={directionPlan(direction, leaves)} width={64} />}
            {directionText({ hinges, swing, leaves }, language) || words.directionUnknown}
          </ToggleButton>
        );
      })}
    </Box>
  );
}
