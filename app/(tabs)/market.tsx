import type { ReactNode } from 'react';

import { MarketScreen } from '@/components/market/MarketScreen';
import { SnapshotGate } from '@/components/shell/SnapshotGate';

export default function MarketTab(): ReactNode {
  return (
    <SnapshotGate>
      <MarketScreen />
    </SnapshotGate>
  );
}
