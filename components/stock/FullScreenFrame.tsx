import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import type { Stock } from '@/domain/market';
import { formatNumber } from '@/utils/format';

import { ChartCaption } from './ChartControls';
import { DayChange } from './Hero';

interface Props {
  stock: Stock;
  /** The day that the chart's data is as of. */
  date: string;
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** One low bar in place of the header and the hero, clear of notches on every side. */
export function FullScreenFrame({ stock, date, actions, onClose, children }: Props): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  return (
    <SafeAreaView testID="chart-full-screen" style={styles.screen}>
      <StatusBar hidden />
      <Row gap={0} style={styles.bar}>
        <View style={[flex.fill, styles.facts]}>
          <Text variant="title" role="heading" numberOfLines={1} style={flex.shrink}>
            {stock.name}
          </Text>
          <Row>
            <Text variant="heading">{formatNumber(stock.close)}</Text>
            <DayChange stock={stock} />
          </Row>
          <ChartCaption date={date} />
        </View>
        {actions}
        <IconButton icon="contract" tone="accent" label={t('chart.collapse')} onPress={onClose} />
      </Row>
      {children}
    </SafeAreaView>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.card },
    bar: { paddingLeft: SPACE.gutter, paddingRight: 4, borderBottomWidth: 1, borderColor: colors.border },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 2 },
  });
