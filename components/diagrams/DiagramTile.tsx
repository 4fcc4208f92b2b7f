import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import type { SignalKey, SignalState } from '@/domain/signals';

import { SignalDiagram } from './SignalDiagram';

/** A thumbnail in its frame. */
export function DiagramTile(props: { type: SignalKey; stage?: SignalState }): ReactNode {
  return (
    <Card variant="inset" style={{ padding: 4 }}>
      <SignalDiagram size="thumbnail" {...props} />
    </Card>
  );
}
