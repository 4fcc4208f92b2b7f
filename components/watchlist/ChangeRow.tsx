import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARROWS } from '@/components/list/SignalBadges';
import { openChart } from '@/components/list/StockRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { DIRECTION_TONES } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { signalId } from '@/domain/signals';
import type { PatternChange } from '@/domain/snapshot';
import { useWatchedName } from '@/hooks/useWatchlist';

const KIND_TONES = { completed: 'accent', failed: 'danger', began: 'attention', expired: 'muted' } as const;

/** What happened to one pattern; it opens the stock's chart on that pattern. */
export function ChangeRow({ change }: { change: PatternChange }): ReactNode {
  const { code, type, direction, since, kind } = change;
  const { t } = useText();
  const name = useWatchedName(code);
  return (
    <Touchable style={styles.row} onPress={() => openChart(code, { signal: signalId(code, type, since) })}>
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        <Text variant="secondary" tone={DIRECTION_TONES[direction]}>
          {`${ARROWS[direction]} ${t(`signal.${type}`)}`}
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
