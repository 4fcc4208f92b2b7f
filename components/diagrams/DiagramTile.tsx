import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import type { SignalKey } from '@/domain/signals';

import type { PatternStage } from './drawings';
import { SignalDiagram } from './SignalDiagram';

/** A thumbnail in its frame. */
export function DiagramTile(props: { type: SignalKey; stage?: PatternStage }): ReactNode {
  return (
    <Card variant="inset" style={{ padding: 4 }}>
      <SignalDiagram size="thumbnail" {...props} />
    </Card>
  );
}
