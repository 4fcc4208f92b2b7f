import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { Stock } from '@/domain/market';

import { StockHeading } from './StockHeading';
import { template } from './template';

/** Of a row without children, at the standard text size, with the gap below it. */
export const PLAIN_ROW_HEIGHT = 71;

/** Long enough that a finger which goes on to scroll does not dim the row. Browsers know it by the second name. */
const PRESS_DELAY = { unstable_pressDelay: 150, delayPressIn: 150 };

/** Opens a stock's chart; `signal` is the id of the signal to show, and `from` lets it step through results. */
export function openChart(code: string, options: { signal?: string; from?: 'results' } = {}): void {
  router.push({ pathname: '/stock/[code]', params: { code, ...options } });
}

interface Props extends TouchableProps {
  stock: Stock;
  /** Sits after the name. */
  mark?: ReactNode;
  /** An icon button of its own at the row's end. */
  accessory?: ReactNode;
}

/** A stock in any list. Tapping it opens its chart; `children` go under the name and price. */
export function StockRow({ stock, mark, accessory, children, style, ...rest }: Props): ReactNode {
  const Top = accessory === undefined ? View : BesideAccessory;
  return (
    <Card variant="bare" testID={`stock-${stock.code}`} style={[styles.card, style]}>
      <Touchable style={styles.body} onPress={() => openChart(stock.code)} {...PRESS_DELAY} {...rest}>
        <Top>
          <StockHeading stock={stock} mark={mark} />
        </Top>
        {children}
      </Touchable>
      {accessory !== undefined && <Corner>{accessory}</Corner>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  body: { paddingHorizontal: SPACE.cardPadding, paddingVertical: 11, gap: 6 },
  besideAccessory: { marginRight: TOUCH_TARGET - SPACE.cardPadding },
  accessory: { position: 'absolute', top: 8, right: 0 },
});

const BesideAccessory = template<'children'>((slot) => (
  <View style={styles.besideAccessory}>{slot('children')}</View>
));
const Corner = template<'children'>((slot) => <View style={styles.accessory}>{slot('children')}</View>);
