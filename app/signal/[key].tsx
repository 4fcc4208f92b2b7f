import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Explanation } from '@/components/explain/Explanation';
import { NotFound } from '@/components/shell/NotFound';
import { StackScreen } from '@/components/shell/StackScreen';
import { useText } from '@/contexts/LanguageContext';
import { isSignalKey } from '@/domain/signals';

export default function SignalRoute(): ReactNode {
  const { t } = useText();
  const { key } = useLocalSearchParams<{ key: string }>();
  if (!isSignalKey(key)) return <NotFound />;
  return (
    <StackScreen title={t('explain.title')}>
      <Explanation type={key} />
    </StackScreen>
  );
}
