import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/contexts/LanguageContext';
import type { SignalKey } from '@/domain/signals';

export const openExplanation = (type: SignalKey): void => router.push(`/signal/${type}`);

export function ExplainButton({ type }: { type: SignalKey }): ReactNode {
  const { t } = useText();
  return (
    <IconButton
      icon="information-circle-outline"
      label={t('explain.about', { name: t(`signal.${type}`) })}
      onPress={() => openExplanation(type)}
    />
  );
}
