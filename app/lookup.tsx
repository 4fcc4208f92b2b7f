import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LookupScreen } from '@/components/lookup/LookupScreen';

export default function LookupRoute(): ReactNode {
  return <LookupScreen groupId={useLocalSearchParams<{ group?: string }>().group} />;
}
