import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StockScreen } from '@/components/stock/StockScreen';

export default function StockRoute(): ReactNode {
  const { code, signal, from } = useLocalSearchParams<{ code: string; signal?: string; from?: string }>();
  return <StockScreen code={code} signalId={signal} fromResults={from === 'results'} />;
}
