import { ThemeProvider, type Theme } from '@mui/material';
import { useCallback, type ReactNode } from 'react';
import { useTranslate } from 'react-admin';

/** react-admin labels the wrapper of a row's checkbox, which screen readers pass over. This labels the checkbox itself. */
export function LabelledCheckboxes({ children }: { children: ReactNode }) {
  const label = useTranslate()('ra.action.select_row');
  const theme = useCallback(
    (outer: Theme): Theme => {
      const slotProps = { root: { 'aria-label': undefined }, input: { 'aria-label': label } };
      const MuiCheckbox = { defaultProps: { slotProps }, styleOverrides: { root: { padding: 10 } } };
      return { ...outer, components: { ...outer.components, MuiCheckbox } };
    },
    [label],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
