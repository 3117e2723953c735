import { PALETTES } from '@doors/domain';
import { createTheme } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';

export function staffTheme(mode: keyof typeof PALETTES): RaThemeOptions {
  const colors = PALETTES[mode];
  const tinted = (backgroundColor: string, color: string) => ({ backgroundColor, color });
  const { palette } = createTheme({
    palette: {
      mode,
      contrastThreshold: 4.5,
      primary: { main: colors.link },
      error: { main: colors.bad },
      success: { main: colors.good },
      warning: { main: colors.onNotice },
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.ink, secondary: colors.inkFaint },
      action: { hover: colors.inset, selected: colors.wash },
      divider: colors.line,
    },
  });
  return {
    palette,
    shape: { borderRadius: 10 },
    typography: {
      fontFamily: 'Inter, sans-serif',
      h1: { fontSize: 28, fontWeight: 700, letterSpacing: -0.4, overflowWrap: 'anywhere' },
      h2: { fontSize: 17, fontWeight: 700 },
      h3: { fontSize: 14, fontWeight: 600 },
      caption: { fontSize: 13 },
      button: { textTransform: 'none', fontWeight: 600 },
    },
    components: {
      MuiCssBaseline: { styleOverrides: { html: { scrollPaddingBlock: '80px 140px' } } },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiCard: { defaultProps: { elevation: 0 }, styleOverrides: { root: { borderRadius: 16 } } },
      MuiDialog: { styleOverrides: { paper: { borderRadius: 24 } } },
      MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 20px', flexWrap: 'wrap', gap: 8 } } },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          root: { minHeight: 44, paddingInline: 16, lineHeight: 1.3 },
          containedPrimary: { ...tinted(colors.fill, colors.onFill), ':hover': { backgroundColor: colors.fill } },
        },
      },
      MuiIconButton: { styleOverrides: { sizeMedium: { width: 44, height: 44 } } },
      MuiTextField: { defaultProps: { variant: 'outlined', fullWidth: true } },
      MuiLink: { defaultProps: { underline: 'hover' } },
      MuiChip: {
        defaultProps: { size: 'small' },
        styleOverrides: {
          root: { fontWeight: 600 },
          colorDefault: tinted(colors.inset, colors.inkSecond),
          colorPrimary: tinted(colors.wash, colors.onWash),
          colorWarning: tinted(colors.notice, colors.onNotice),
          colorSuccess: tinted(colors.inset, colors.good),
        },
      },
      MuiAlert: {
        styleOverrides: {
          root: { borderRadius: 16 },
          standardWarning: tinted(colors.notice, colors.onNotice),
          standardInfo: tinted(colors.wash, colors.onWash),
        },
      },
      MuiListItemButton: {
        styleOverrides: {
          root: { borderRadius: 10, '&.active': { ...tinted(colors.wash, colors.onWash), fontWeight: 600 } },
        },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: colors.line },
          sizeSmall: { padding: '12px 16px' },
          head: { color: colors.inkFaint, fontWeight: 600, whiteSpace: 'nowrap' },
        },
      },
    },
  };
}
