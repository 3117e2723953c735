import VisibilityOff from '@mui/icons-material/VisibilityOffOutlined';
import { Box, Chip, Link, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useResourceContext } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { recordPath } from '../api/request';
import { Hint } from '../parts/page';
import { useRangeWords } from '../range/words';
import { useCommonWords } from '../words/common';

interface RowTitleProps {
  record: { id: string; isSample?: boolean; hidden?: boolean; article?: string | null };
  title: string;
  picture?: ReactNode;
  detail?: string;
}

/** A row's first cell. Its link is the keyboard's way into the record. */
export function RowTitle({ record, title, picture, detail }: RowTitleProps) {
  const words = useCommonWords();
  const { articleOf } = useRangeWords();
  const to = `/${recordPath(useResourceContext() ?? '', record.id)}`;
  return (
    <Stack direction="row" gap={1.5} alignItems="center">
      {picture}
      <Box minWidth={110} sx={{ overflowWrap: 'anywhere' }}>
        <Link
          component={RouterLink}
          to={to}
          color="inherit"
          fontWeight={600}
          mr={1}
          onClick={(event) => event.stopPropagation()}
        >
          {title}
        </Link>
        {record.isSample && <Chip color="warning" label={words.sample} sx={{ mr: 0.5 }} />}
        {record.hidden && <Chip icon={<VisibilityOff />} label={words.hidden} />}
        {record.article && <Hint>{articleOf(record.article)}</Hint>}
        {detail && <Hint>{detail}</Hint>}
      </Box>
    </Stack>
  );
}
