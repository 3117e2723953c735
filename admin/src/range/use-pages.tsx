import { Pagination } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';

/** One page of a list that is already loaded, and the control that turns the pages. */
export function usePages<Item>(items: Item[], perPage: number) {
  const translate = useTranslate();
  const [wanted, setWanted] = useState(1);
  const count = Math.ceil(items.length / perPage);
  const page = Math.min(wanted, count);
  const pager = count > 1 && (
    <Pagination
      count={count}
      page={page}
      onChange={(_, next) => setWanted(next)}
      getItemAriaLabel={(type, page) => translate(`ra.navigation.${type}`, { page })}
      sx={{ alignSelf: 'center', '& button': { minWidth: 44, height: 44, borderRadius: 22 } }}
    />
  );
  return { items: items.slice((page - 1) * perPage, page * perPage), pager };
}
