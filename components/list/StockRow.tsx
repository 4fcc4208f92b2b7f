import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Card } from '@/components/ui/Card';
import { template } from '@/components/ui/template';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import type { Stock } from '@/domain/market';

import { StockHeading } from './StockHeading';

/** Of a row without children, at the standard text size, with the gap below it. */
export const PLAIN_ROW_HEIGHT = 71;

/** Long enough that a finger which goes on to scroll does not dim the row. Browsers know it by the second name. */
const PRESS_DELAY = { unstable_pressDelay: 150, delayPressIn: 150 };

/** Opens a stock's chart; `signal` is the id of the signal to show, and `from` lets it step through results. */
export function openChart(code: string, options: { signal?: string; from?: 'results' } = {}): void {
  router.push({ pathname: '/stock/[code]', params: { code, ...options } });
}

interface Look extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  /** Gives the card a border of the accent colour. */
  outlined?: boolean;
  onPress?: () => void;
}

const Frame = template<'heading' | 'details' | 'accessory', Look>(function Views({
  slot,
  outlined,
  ...button
}) {
  const styles = useStyles(makeStyles);
  return (
    <Card variant="bare" testID="stock-row" style={[styles.card, outlined && styles.outlined]}>
      <Touchable style={styles.body} {...PRESS_DELAY} {...button}>
        <View style={styles.besideAccessory}>{slot('heading')}</View>
        {slot('details')}
      </Touchable>
      <View style={styles.accessory}>{slot('accessory')}</View>
    </Card>
  );
});

interface Props extends Look {
  stock: Stock;
  /** Sits after the name. */
  mark?: ReactNode;
  /** An icon button of its own at the row's end. */
  accessory: ReactNode;
  children?: ReactNode;
}

/** A stock in any list. Tapping it opens its chart; `children` go under the name and price. */
export function StockRow({ stock, mark, accessory, children, ...look }: Props): ReactNode {
  const onPress = useLatestCallback(look.onPress ?? (() => openChart(stock.code)));
  return (
    <Frame
      look={{ ...look, onPress }}
      heading={<StockHeading stock={stock} mark={mark} />}
      details={children}
      accessory={accessory}
    />
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { marginBottom: 8 },
    outlined: { borderColor: colors.accent },
    body: { paddingHorizontal: SPACE.cardPadding, paddingVertical: 11, gap: 6 },
    besideAccessory: { marginRight: TOUCH_TARGET - SPACE.cardPadding },
    accessory: { position: 'absolute', top: 8, right: 0 },
  });
