import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';
import { useScoring } from './ScoringContext';

/**
 * Returns `select(editor, argument)`, for a `select` that is defined outside the component. The
 * calling observer renders again only when that value changes, not on every tap in its organ.
 */
export function useSelection(select, argument) {
  const { editor } = useScoring();
  const selection = useMemo(
    () => computed(() => select(editor, argument), { equals: compareStructural }),
    [select, editor, argument],
  );
  return selection.get();
}
