import { roomOrName } from '@doors/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useStack } from '@/hooks/use-routing';
import { removeLine, restoreLine, useBasketLines, type BasketLine } from '@/stores/basket';

export interface BasketRow {
  id: string;
  line: BasketLine;
  removed: boolean;
}

/** The basket's lines. A removed one keeps its row, so that it can be undone, until the shopper leaves the screen. */
export function useBasketRows() {
  const { t } = useTranslation();
  const stack = useStack();
  const wentThrough = useRefusalToast();
  const lines = useBasketLines();
  /** In the order of their rows. */
  const [removals, setRemovals] = useState<{ line: BasketLine; at: number }[]>([]);
  useEffect(() => stack.addListener('blur', () => setRemovals([])), [stack]);

  const rows = lines.map((line): BasketRow => ({ id: line.id, line, removed: false }));
  for (const { line, at } of removals) {
    if (!lines.some(({ id }) => id === line.id)) rows.splice(at, 0, { id: line.id, line, removed: true });
  }
  const forget = (id: string) => setRemovals((all) => all.filter(({ line }) => line.id !== id));

  const remove = async (line: BasketLine, at: number) => {
    forget(line.id);
    setRemovals((all) => [...all, { line, at }].sort((a, b) => a.at - b.at));
    if (!wentThrough(await removeLine(line.id))) return forget(line.id);
    AccessibilityInfo.announceForAccessibility(t('basket.removed', { name: roomOrName(line.item) }));
  };
  const undo = async (line: BasketLine, at: number) => {
    const position = rows.slice(0, at).filter((row) => !row.removed).length;
    if (wentThrough(await restoreLine(line, position))) forget(line.id);
  };
  return { rows, remove, undo };
}
