import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { chartStudiesStore, STUDIES, type Study } from '@/services/chartStudies';

export { STUDIES, type Study } from '@/services/chartStudies';

export interface ChartStudies {
  shown: Study[];
  toggle: (study: Study) => void;
}

/** The user's remembered studies, joined by the one that the signal on show needs unless they switch it off. */
export function useChartStudies(signal?: { id: string; study?: Study }): ChartStudies {
  const chosen = useStore(chartStudiesStore, (state) => state.studies);
  const [declinedFor, setDeclinedFor] = useState<string>();
  const lent = signal?.id === declinedFor ? undefined : signal?.study;
  const shown = useMemo(
    () => STUDIES.filter((study) => study === lent || chosen.includes(study)),
    [chosen, lent],
  );

  const toggle = (study: Study): void => {
    const others = chosen.filter((other) => other !== study);
    chartStudiesStore.setState({ studies: shown.includes(study) ? others : [...others, study] });
    if (study === lent) setDeclinedFor(signal?.id);
  };
  return { shown, toggle };
}
