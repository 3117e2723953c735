import { Card, styled } from '@mui/material';

/** Stays in view at the foot of a page. Its buttons take the focus without scrolling the page. */
export const FloatingBar = styled(Card)(({ theme }) => ({
  position: 'sticky',
  bottom: 8,
  zIndex: 3,
  border: `1px solid ${theme.palette.divider}`,
  boxShadow: '0 0 16px rgba(0, 0, 0, 0.12)',
  '& button': { scrollMarginBottom: -140 },
}));
