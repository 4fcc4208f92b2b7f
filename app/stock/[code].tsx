import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StockScreen } from '@/components/stock/StockScreen';

/** On iOS a swipe to the right pans the chart; only one from the screen's edge goes back. */
const OPTIONS = { fullScreenGestureEnabled: false };

export default function StockRoute(): ReactNode {
  const { code, signal, from } = useLocalSearchParams<{ code: string; signal?: string; from?: string }>();
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <StockScreen code={code} signalId={signal} fromResults={from === 'results'} />
    </>
  );
}
