import ChevronLeft from '@mui/icons-material/ChevronLeft';
import { Box, Card, IconButton, Stack, Typography } from '@mui/material';
import { useEffect, useId, type ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { useSessionState } from '../api/session';
import { useShellWords, type SectionName } from '../shell/words';

interface PageProps {
  section: SectionName;
  /** Given for a record's page, which then leads back to its section. */
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ section, title, actions, children }: PageProps) {
  const words = useShellWords();
  const heading = title ?? words.section[section];
  // A heading may be a shopper's name, which must not stay on the tab of someone who has signed out.
  const tabTitle = useSessionState() === 'signed_in' ? heading : words.signIn;
  useEffect(() => {
    document.title = `${tabTitle} · ${words.product}`;
  }, [tabTitle, words]);
  useEffect(() => void window.scrollTo(0, 0), []);
  return (
    <Stack gap={2}>
      <Stack direction="row" alignItems="center" gap={1.5} flexWrap="wrap" minHeight={44}>
        {title !== undefined && (
          <IconButton
            component={Link}
            to={`/${section}`}
            aria-label={words.section[section]}
            sx={{ bgcolor: 'background.paper' }}
          >
            <ChevronLeft />
          </IconButton>
        )}
        <Typography variant="h1" flex="1 1 auto" maxWidth="calc(100% - 56px)">
          {heading}
        </Typography>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}

interface PanelProps {
  title?: string;
  hint?: string;
  children: ReactNode;
}

export function Panel({ title, hint, children }: PanelProps) {
  const id = useId();
  return (
    <Card component="section" aria-labelledby={title && id}>
      <Stack gap={2.5} p={{ xs: 2, sm: 3 }}>
        {title && (
          <div>
            <Typography variant="h2" id={id}>
              {title}
            </Typography>
            {hint && <Hint>{hint}</Hint>}
          </div>
        )}
        {children}
      </Stack>
    </Card>
  );
}

export const Hint = ({ children }: { children: ReactNode }) => (
  <Typography variant="body2" color="text.secondary" mt={0.5}>
    {children}
  </Typography>
);

/** Fields side by side, as many as fit. */
export const Columns = ({ min = 200, children }: { min?: number; children: ReactNode }) => (
  <Box
    display="grid"
    gap={2}
    alignItems="start"
    gridTemplateColumns={`repeat(auto-fit, minmax(min(${min}px, 100%), 1fr))`}
  >
    {children}
  </Box>
);

export const ASIDE_WIDTH = 340;

/** The main panels, with one beside them that stays in view on a wide screen. */
export const WithAside = ({ aside, children }: { aside?: ReactNode; children: ReactNode }) => (
  <Stack direction={{ lg: 'row' }} gap={2} alignItems={{ lg: 'flex-start' }}>
    <Stack gap={2} flex={1} minWidth={0}>
      {children}
    </Stack>
    {aside && (
      <Stack gap={2} width={{ lg: ASIDE_WIDTH }} position={{ lg: 'sticky' }} top={16}>
        {aside}
      </Stack>
    )}
  </Stack>
);

/** Captions with their values. A row without a value is left out. */
export const Facts = ({ rows }: { rows: [string, ReactNode][] }) => (
  <Box component="dl" m={0} fontSize={14}>
    {rows
      .filter(([, value]) => value)
      .map(([caption, value], at) => (
        <Stack key={at} direction="row" justifyContent="space-between" gap={2} py={0.5}>
          <Box component="dt" color="text.secondary">
            {caption}
          </Box>
          <Box
            component="dd"
            m={0}
            textAlign="right"
            sx={{ overflowWrap: 'break-word' }}
            minWidth={0}
            flexShrink={0}
            maxWidth="65%"
          >
            {value}
          </Box>
        </Stack>
      ))}
  </Box>
);
