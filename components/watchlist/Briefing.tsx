import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { signalId } from '@/domain/signals';
import type { PatternChange } from '@/domain/snapshot';
import { briefingOf } from '@/domain/watchlist';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useWatchedCodes } from '@/hooks/useWatchlist';
import { groupBy } from '@/utils/collections';
import { formatMonthDay } from '@/utils/format';

import { ChangeRow, KIND_TONES } from './ChangeRow';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

function Link({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Text variant="control" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

/** The latest day's pattern changes on the stocks of every group. */
export function Briefing({ changes }: { changes: PatternChange[] }): ReactNode {
  const { t } = useText();
  const { date } = useSnapshot().header;
  const codes = useWatchedCodes();
  const watched = useMemo(() => briefingOf(changes, codes), [changes, codes]);
  const [shown, setShown] = useState(FIRST_ROWS);
  const more = Math.min(MORE_ROWS, watched.length - shown);

  return (
    <Card variant="summary" testID="briefing" style={styles.card}>
      <View style={styles.top}>
        <Row>
          <Text variant="kicker" tone="accent" role="heading" aria-level={2} style={flex.fill}>
            {t('briefing.title', { date: formatMonthDay(date) })}
          </Text>
          <Text variant="caption" tone="dim">
            {t('briefing.scope')}
          </Text>
        </Row>
        {watched.length > 0 ? (
          <View style={styles.tally}>
            {[...groupBy(watched, ({ kind }) => kind)].map(([kind, { length }]) => (
              <Text key={kind} variant="heading" tone={KIND_TONES[kind]}>
                {t(`briefing.count.${kind}`, { count: length })}
              </Text>
            ))}
          </View>
        ) : (
          <Text tone="muted">{t('briefing.quiet')}</Text>
        )}
      </View>
      {watched.slice(0, shown).map((change) => (
        <Fragment key={signalId(change.code, change.type, change.since)}>
          <Divider />
          <ChangeRow change={change} />
        </Fragment>
      ))}
      {watched.length > FIRST_ROWS && (
        <>
          <Divider />
          <Row>
            {more > 0 && (
              <Link label={t('briefing.more', { count: more })} onPress={() => setShown(shown + more)} />
            )}
            {shown > FIRST_ROWS && <Link label={t('briefing.fewer')} onPress={() => setShown(FIRST_ROWS)} />}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  top: { gap: 4, paddingVertical: 12 },
  tally: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  link: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
