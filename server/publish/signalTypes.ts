import {
  hasStatus,
  SIGNAL_CATALOGUE,
  SIGNAL_KEYS,
  type SignalCategory,
  type SignalKey,
} from '@/domain/signals';
import { thresholdsOf } from '@/engine';
import { DICTIONARIES, quoteThresholds } from '@/locales/translate';

/** The document at `signalTypes/{key}`, in Korean. */
interface SignalType {
  key: SignalKey;
  category: SignalCategory;
  label: string;
  description: string;
  /** The app draws its diagrams, and knows each by the signal's key. */
  diagramAsset: string;
  hasStatus: boolean;
}

export function signalTypes(): SignalType[] {
  return SIGNAL_KEYS.map((key) => ({
    key,
    category: SIGNAL_CATALOGUE[key].category,
    label: DICTIONARIES.ko[`signal.${key}`],
    description: quoteThresholds('ko', `rule.${key}`, thresholdsOf(key)),
    diagramAsset: key,
    hasStatus: hasStatus(key),
  }));
}
