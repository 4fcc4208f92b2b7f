import { hasStatus, type Signal } from '@/domain/signals';
import { DICTIONARIES, fillSlots, isTextKey, type Translate } from '@/locales/translate';
import type { Language } from '@/locales/types';
import { formatMonthDay, formatNumber } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

/** When a signal held and, for a pattern, how it stands. */
export function standingOf({ type, status, occurredOn, since, failedOn }: Signal, t: Translate): string {
  if (failedOn) return t('chart.failedOn', { date: formatMonthDay(failedOn) });
  if (status === 'forming') return t('chart.forming');
  const date = formatMonthDay(occurredOn);
  if (hasStatus(type)) return t('chart.completedOn', { date });
  return since === occurredOn ? date : `${formatMonthDay(since)} – ${date}`;
}

/** The stock's own measurements under the rule. A name from a later server has no words, and is left out. */
export function figuresOf({ figures = {} }: Signal, language: Language): string[] {
  return Object.entries(figures).flatMap(([name, value]) => {
    const key = `figure.${name}`;
    return isTextKey(key)
      ? [fillSlots(DICTIONARIES[language][key], { value: roundTo(value, Math.abs(value) < 0.1 ? 2 : 1) })]
      : [];
  });
}

/** What became of a pattern, and how far the last close is from its trigger, in percent of that close. */
export function storyOf(
  { status, direction, occurredOn, failedOn }: Signal,
  triggerPct: number,
  t: Translate,
): string {
  const percent = formatNumber(Math.abs(triggerPct), 1);
  const sentences = [
    status === 'forming'
      ? t(`chart.story.forming.${direction}`)
      : t(`chart.story.completed.${direction}`, { date: formatMonthDay(occurredOn) }),
    failedOn && t('chart.story.failed', { date: formatMonthDay(failedOn) }),
    roundTo(triggerPct, 1) === 0
      ? t('chart.atTrigger')
      : t(triggerPct > 0 ? 'chart.triggerAbove' : 'chart.triggerBelow', { percent }),
  ];
  return sentences.filter(Boolean).join(' ');
}
