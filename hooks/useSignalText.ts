import { useText } from '@/contexts/LanguageContext';
import type { SignalKey } from '@/domain/signals';
import { thresholdsOf } from '@/engine';
import { isTextKey, quoteThresholds, type TextKey } from '@/locales/translate';

/** Looks up the messages that quote a signal's thresholds: its rule and its diagram's labels. */
export function useSignalText(type: SignalKey): (key: TextKey) => string {
  const { language } = useText();
  return (key) => quoteThresholds(language, key, thresholdsOf(type));
}

/** How a signal is usually read, and its rule. A pattern's or a candle's rule opens with its own reading. */
export function useRule(type: SignalKey): { reading: string; sentences: string[] } {
  const textOf = useSignalText(type);
  const [reading, ...sentences] = [`reading.${type}`, `rule.${type}`]
    .filter(isTextKey)
    .flatMap((key) => textOf(key).split('\n'));
  return { reading, sentences };
}
