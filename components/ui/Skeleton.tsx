import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Card } from './Card';

const BAR_WIDTHS = ['40%', '92%', '76%'] as const;

/** Pulsing cards that stand for rows still loading. */
export function Skeleton({ rows = 4, rowHeight }: { rows?: number; rowHeight?: number }): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const opacity = useSharedValue(0.35);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.85, { duration: 700 }), -1, true)), [opacity]);

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.list, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={{ height: rowHeight }}>
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { gap: SPACE.betweenCards },
    bar: { height: 12, borderRadius: 6, backgroundColor: colors.skeleton },
  });
