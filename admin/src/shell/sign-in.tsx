import { Button, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { send } from '../api/request';
import { markSignedIn } from '../api/session';
import { useFailureText } from '../words/faults';
import { Brand, Preferences } from './brand';
import { useShellWords } from './words';

export function SignIn({ lapsed }: { lapsed?: boolean }) {
  const words = useShellWords();
  const failureText = useFailureText();
  const [password, setPassword] = useState('');
  const attempt = useMutation({ mutationFn: () => send('POST', 'session', { password }), onSuccess: markSignedIn });
  return (
    <Stack
      component="form"
      gap={3}
      p={{ xs: 3, sm: 4 }}
      onSubmit={(event) => {
        event.preventDefault();
        attempt.mutate();
      }}
    >
      <Brand />
      <Typography variant="h1">{words.signIn}</Typography>
      {lapsed && <Typography>{words.lapsed}</Typography>}
      <TextField
        type="password"
        label={words.password}
        autoComplete="current-password"
        autoFocus
        value={password}
        onChange={(event) => setPassword(event.target.value)}
        error={attempt.isError}
        helperText={attempt.isError ? failureText(attempt.error) : words.passwordHint}
        slotProps={{ formHelperText: { 'aria-live': 'polite' } }}
      />
      <Button type="submit" variant="contained" size="large" disabled={!password || attempt.isPending}>
        {words.signIn}
      </Button>
      <Preferences />
    </Stack>
  );
}
