import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import type { Stock } from '@/domain/market';
import { leadingSignal, matchedSignals } from '@/domain/search';
import { useLastViewedResult, useResults, useSearchQuery } from '@/hooks/useSearch';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatNumber } from '@/utils/format';

interface StepProps {
  way: 'previous' | 'next';
  to?: Stock;
  compact?: boolean;
}

function Step({ way, to, compact }: StepProps): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const { index } = useSnapshot();
  const query = useSearchQuery();
  // New parameters change this screen in place, so Back still leads to the results.
  const open = ({ code }: Stock): void =>
    router.setParams({ code, signal: leadingSignal(matchedSignals(index, query, code))?.id });
  return (
    <Touchable
      aria-label={[t(`chart.${way}`), to?.name].filter(Boolean).join(': ')}
      disabled={!to}
      style={[styles.step, way === 'next' && styles.next, !compact && styles.wide]}
      onPress={() => to && open(to)}
    >
      <Icon name={way === 'next' ? 'chevron-forward' : 'chevron-back'} size={22} tone="accent" />
      {!compact && (
        <Text variant="label" numberOfLines={1} style={flex.shrink}>
          {to?.name}
        </Text>
      )}
    </Touchable>
  );
}

/** Steps through the search's results: a bar at the foot of the screen or, compact, part of another row. */
export function ResultStepper({ code, compact }: { code: string; compact?: boolean }): ReactNode {
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();
  const results = useResults();
  const position = results.findIndex((stock) => stock.code === code);

  useEffect(() => useLastViewedResult.setState({ code }), [code]);

  if (position < 0) return null;
  const steps = (
    <Row gap={0} style={!compact && styles.steps}>
      <Step way="previous" to={results[position - 1]} compact={compact} />
      <Text testID="result-position" variant="control" tone="muted" aria-live="polite">
        {`${formatNumber(position + 1)} / ${formatNumber(results.length)}`}
      </Text>
      <Step way="next" to={results[position + 1]} compact={compact} />
    </Row>
  );
  return compact ? steps : <View style={[styles.bar, { paddingBottom: bottom }]}>{steps}</View>;
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderColor: colors.borderStrong,
    },
    steps: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    step: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 11,
    },
    next: { flexDirection: 'row-reverse' },
    wide: { flex: 1, minHeight: 54 },
  });
