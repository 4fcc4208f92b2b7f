import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SectorScreen } from '@/components/market/SectorScreen';

export default function SectorRoute(): ReactNode {
  return <SectorScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
