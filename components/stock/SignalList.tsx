import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExplainButton } from '@/components/explain/ExplainButton';
import { StatusTag } from '@/components/list/SignalBadges';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tint } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import type { Signal } from '@/domain/signals';

import { SignalName } from './SignalName';
import { newestFirst } from './signalOrder';

interface RowProps {
  signal: Signal;
  isShown: boolean;
  onShow: (signal: Signal) => void;
}

function SignalRow({ signal, isShown, onShow }: RowProps): ReactNode {
  const { type, direction, occurredOn, since } = signal;
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const when = since === occurredOn ? occurredOn : t('chart.signalSince', { date: occurredOn, since });
  return (
    <View style={[styles.row, isShown && styles.shown]}>
      <Touchable
        testID={`signal-row-${type}`}
        aria-current={isShown}
        style={styles.body}
        onPress={() => onShow(signal)}
      >
        <Row>
          <SignalName signal={signal} />
          <StatusTag signal={signal} />
        </Row>
        <Text variant="secondary" tone="muted" style={styles.when}>
          {`${t(`direction.${direction}`)} · ${when}`}
        </Text>
      </Touchable>
      <ExplainButton type={type} />
    </View>
  );
}

interface Props extends Pick<RowProps, 'onShow'> {
  signals: Signal[];
  shown?: Signal;
}

export function SignalList({ signals, shown, onShow }: Props): ReactNode {
  const { t } = useText();
  if (signals.length === 0) {
    return (
      <Card>
        <Text tone="muted">{t('chart.noSignals')}</Text>
      </Card>
    );
  }
  return (
    <Card variant="flush" testID="signal-list">
      {newestFirst(signals).map((signal, at) => (
        <Fragment key={signal.id}>
          {at > 0 && <Divider />}
          <SignalRow signal={signal} isShown={signal === shown} onShow={onShow} />
        </Fragment>
      ))}
    </Card>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 4,
      borderLeftWidth: 4,
      borderColor: 'transparent',
    },
    shown: { ...tint(colors.accent), borderColor: colors.accent },
    body: { flex: 1, paddingLeft: 10, paddingVertical: 9 },
    when: { marginLeft: 18 },
  });
