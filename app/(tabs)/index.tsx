import type { ReactNode } from 'react';

import { SearchScreen } from '@/components/search/SearchScreen';
import { SnapshotGate } from '@/components/shell/SnapshotGate';

export default function SearchTab(): ReactNode {
  return (
    <SnapshotGate>
      <SearchScreen />
    </SnapshotGate>
  );
}
