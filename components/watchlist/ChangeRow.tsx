import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { nameWithArrow } from '@/components/list/SignalBadges';
import { openChart } from '@/components/list/StockRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { DIRECTION_TONES } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { signalId } from '@/domain/signals';
import { signalsOfStock, type PatternChange } from '@/domain/snapshot';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useWatchedName } from '@/hooks/useWatchlist';
import { formatMonthDay } from '@/utils/format';

export const KIND_TONES = {
  completed: 'accent',
  failed: 'danger',
  began: 'attention',
  expired: 'muted',
} as const;
const READING_MS = 4500;

/** What happened to one pattern. It opens the chart on it, or says why the chart no longer has it. */
export function ChangeRow({ change }: { change: PatternChange }): ReactNode {
  const { code, type, direction, since, kind } = change;
  const { t } = useText();
  const name = useWatchedName(code);
  const { index } = useSnapshot();

  function open(): void {
    const signal = signalId(code, type, since);
    openChart(code, { signal });
    if (signalsOfStock(index, code).some(({ id }) => id === signal)) return;
    const text1 = t('briefing.notDrawn', { pattern: t(`signal.${type}`), date: formatMonthDay(since) });
    Toast.show({ type: 'error', text1, visibilityTime: READING_MS });
  }

  return (
    <Touchable style={styles.row} onPress={open}>
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        <Text variant="secondary" tone={DIRECTION_TONES[direction]}>
          {nameWithArrow(change, t)}
        </Text>
      </View>
      <Badge label={t(`briefing.${kind}`)} tone={KIND_TONES[kind]} />
      <Icon name="chevron-forward" size={14} tone="dim" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, paddingVertical: 5 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
