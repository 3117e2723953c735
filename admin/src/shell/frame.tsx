import Menu from '@mui/icons-material/Menu';
import { Box, Card, CssBaseline, Dialog, Drawer, GlobalStyles, IconButton, Stack, useMediaQuery } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { send } from '../api/request';
import { markSignedIn, useSessionState } from '../api/session';
import { Waiting } from '../parts/failure';
import { useLanguage } from '../words/wording';
import { Brand } from './brand';
import { SideMenu } from './side-menu';
import { SignIn } from './sign-in';
import { useShellWords } from './words';

function Navigation() {
  const words = useShellWords();
  const wide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [open, setOpen] = useState(false);
  if (wide) {
    return (
      <Box bgcolor="background.paper" position="sticky" top={0} height="100vh" flexShrink={0} overflow="auto">
        <SideMenu />
      </Box>
    );
  }
  return (
    <Stack component="header" direction="row" justifyContent="space-between" px={2} pt={2}>
      <Brand />
      <IconButton aria-label={words.sections} onClick={() => setOpen(true)}>
        <Menu />
      </IconButton>
      <Drawer open={open} onClose={() => setOpen(false)} slotProps={{ paper: { 'aria-label': words.sections } }}>
        <SideMenu onChoose={() => setOpen(false)} />
      </Drawer>
    </Stack>
  );
}

function SignInPage() {
  const session = useSessionState();
  const check = useQuery({ queryKey: ['session'], queryFn: () => send('GET', 'session') });
  useEffect(() => {
    if (check.isSuccess) markSignedIn();
  }, [check.isSuccess]);
  return (
    <Box component="main" display="grid" minHeight="100vh" p={2} sx={{ placeItems: 'center' }}>
      {session === 'unknown' ? (
        <Waiting query={check} />
      ) : (
        <Card sx={{ maxWidth: 420, borderRadius: '24px' }}>
          <SignIn />
        </Card>
      )}
    </Box>
  );
}

/** Signing in never changes the address, so a link from an e-mail opens its order afterwards. */
export function Frame({ children }: { children: ReactNode }) {
  const words = useShellWords();
  const language = useLanguage();
  const session = useSessionState();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <>
      <CssBaseline enableColorScheme />
      {session === 'unknown' || session === 'signed_out' ? (
        <SignInPage />
      ) : (
        <Stack direction={{ md: 'row' }}>
          <Navigation />
          <Box component="main" flex={1} minWidth={0} p={{ xs: 2, md: 4 }} maxWidth={1360}>
            {children}
          </Box>
        </Stack>
      )}
      {session === 'lapsed' && <GlobalStyles styles={{ 'body > :not(#sign-in)': { display: 'none' } }} />}
      <Dialog
        id="sign-in"
        open={session === 'lapsed'}
        maxWidth="xs"
        slotProps={{ paper: { 'aria-label': words.signIn } }}
      >
        <SignIn lapsed />
      </Dialog>
    </>
  );
}
