import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '@/components/ui/ChangeText';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import type { Direction } from '@/domain/signals';
import type { HorizonRecord } from '@/domain/snapshot';
import { formatChangePct, formatNumber } from '@/utils/format';

const SUBJECTS = ['signal', 'market'] as const;

/** What followed the signal after one number of days, over the same figures for all stocks. */
export function HorizonTable({
  horizon,
  direction,
}: {
  horizon: HorizonRecord;
  direction: Direction;
}): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const [shareTitle, medianTitle] = [t(`record.share.${direction}`), t('record.median')];
  return (
    <View style={styles.table}>
      <Row aria-hidden>
        <View style={styles.subject} />
        <Text variant="caption" tone="dim" style={flex.fill}>
          {shareTitle}
        </Text>
        <Text variant="caption" tone="dim">
          {medianTitle}
        </Text>
      </Row>
      {SUBJECTS.map((subject) => {
        const { itsWayPct, medianPct } = horizon[subject];
        const [name, share] = [t(`record.${subject}`), `${formatNumber(itsWayPct, 1)}%`];
        const tone = subject === 'signal' ? 'text' : 'muted';
        const spoken = `${name}: ${shareTitle} ${share}, ${medianTitle} ${formatChangePct(medianPct)}`;
        return (
          <Row key={subject} accessible role="group" aria-label={spoken}>
            <Text variant="secondary" tone={tone} style={styles.subject}>
              {name}
            </Text>
            <Text variant="control" tone={tone}>
              {share}
            </Text>
            <View style={styles.track}>
              <View style={[styles[subject], { width: `${itsWayPct}%` }]} />
            </View>
            <View style={styles.median}>
              <ChangeText percent={medianPct} />
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    table: { gap: 5 },
    subject: { width: '24%' },
    median: { minWidth: '22%', alignItems: 'flex-end' },
    track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.skeleton },
    signal: { flex: 1, backgroundColor: colors.accent },
    market: { flex: 1, backgroundColor: colors.dim },
  });
