import type { ReactNode } from 'react';

import { SnapshotGate } from '@/components/shell/SnapshotGate';

export default function SearchTab(): ReactNode {
  return <SnapshotGate>{null}</SnapshotGate>;
}
