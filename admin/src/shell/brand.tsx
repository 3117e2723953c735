import DarkModeOutlined from '@mui/icons-material/DarkModeOutlined';
import { Box, Button, IconButton, Stack, Typography } from '@mui/material';
import { useLocaleState, useTheme } from 'react-admin';
import mark from './mark.svg';
import { useShellWords } from './words';

export function Brand() {
  const words = useShellWords();
  return (
    <Stack direction="row" gap={1.5} alignItems="center">
      <img src={mark} alt="" width={44} height={44} />
      <Box>
        <Typography fontWeight={700} fontSize={17} lineHeight={1.2}>
          {words.product}
        </Typography>
        <Typography variant="caption" color="text.secondary">
          {words.tagline}
        </Typography>
      </Box>
    </Stack>
  );
}

export function Preferences() {
  const words = useShellWords();
  const [locale, setLocale] = useLocaleState();
  const [theme, setTheme] = useTheme();
  const other = locale === 'ru' ? 'en' : 'ru';
  return (
    <Stack direction="row" justifyContent="space-between">
      <Button lang={other} onClick={() => setLocale(other)}>
        {words.otherLanguage}
      </Button>
      <IconButton aria-label={words.theme} onClick={() => setTheme(theme === 'dark' ? 'light' : 'dark')}>
        <DarkModeOutlined />
      </IconButton>
    </Stack>
  );
}
