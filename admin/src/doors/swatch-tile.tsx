import CheckCircle from '@mui/icons-material/CheckCircle';
import Block from '@mui/icons-material/DoNotDisturb';
import { styled, Typography } from '@mui/material';
import { Thumb } from '../parts/pictures';

const Tile = styled('label')(({ theme: { palette } }) => ({
  position: 'relative',
  display: 'grid',
  justifyItems: 'center',
  alignContent: 'start',
  textAlign: 'center',
  overflowWrap: 'anywhere',
  padding: 4,
  '& input': {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    width: '100%',
    height: '100%',
    opacity: 0,
    cursor: 'pointer',
  },
  '& > div': { marginBottom: 6, outlineOffset: 2 },
  '& input:checked + div': { outline: `2px solid ${palette.primary.main}` },
  '&:has(:focus-visible)': { outline: `2px solid ${palette.text.primary}`, borderRadius: 10 },
  '& > svg': {
    position: 'absolute',
    top: -3,
    left: 'calc(50% + 16px)',
    background: palette.background.paper,
    borderRadius: '50%',
  },
}));

export const SwatchGrid = styled('div')({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(80px, 1fr))',
  gap: 4,
  paddingBlock: 4,
});

interface SwatchTileProps {
  /** Of the tiles that share it, only one can be chosen. */
  radioGroup?: string;
  name: string;
  detail: string;
  swatchUrl?: string;
  checked: boolean;
  onChange: () => void;
}

export const SwatchTile = ({ radioGroup, name, detail, swatchUrl, checked, onChange }: SwatchTileProps) => (
  <Tile>
    <input type={radioGroup ? 'radio' : 'checkbox'} name={radioGroup} checked={checked} onChange={onChange} />
    <Thumb url={swatchUrl}>
      <Block color="disabled" />
    </Thumb>
    {checked && <CheckCircle color="primary" fontSize="small" />}
    <Typography variant="caption" fontWeight={600} lineHeight={1.2}>
      {name}
    </Typography>{' '}
    <Typography variant="caption" color="text.secondary">
      {detail}
    </Typography>
  </Tile>
);
