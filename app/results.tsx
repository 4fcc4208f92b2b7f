import type { ReactNode } from 'react';

import { Results } from '@/components/results/Results';
import { SaveScreenButton } from '@/components/saved/SaveScreenButton';
import { SnapshotGate } from '@/components/shell/SnapshotGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { useText } from '@/contexts/LanguageContext';
import { useHasSnapshot } from '@/hooks/useSnapshot';

export default function ResultsRoute(): ReactNode {
  const { t } = useText();
  const hasData = useHasSnapshot();
  return (
    <StackScreen title={t('results.title')} actions={hasData && <SaveScreenButton />}>
      <SnapshotGate>
        <Results />
      </SnapshotGate>
    </StackScreen>
  );
}
