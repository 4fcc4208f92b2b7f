import { useText } from '@/contexts/LanguageContext';
import type { SignalKey } from '@/domain/signals';
import { thresholdsOf } from '@/engine';
import { quoteThresholds, type TextKey } from '@/locales/translate';

/** Looks up the messages that quote a signal's thresholds: its rule and its diagram's labels. */
export function useSignalText(type: SignalKey): (key: TextKey) => string {
  const { language } = useText();
  return (key) => quoteThresholds(language, key, thresholdsOf(type));
}
