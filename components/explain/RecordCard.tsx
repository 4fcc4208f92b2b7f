import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DIRECTION_TONES, type Tone } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { directionsOf } from '@/domain/signals';
import {
  MIN_TRACK_CASES,
  TRACK_HORIZONS,
  verdictOf,
  type SignalRecord,
  type Verdict,
} from '@/domain/snapshot';
import { formatNumber } from '@/utils/format';

import { HorizonTable } from './HorizonTable';

const VERDICT_TONES: Record<Verdict['kind'], Tone> = {
  better: 'accent',
  betterOnce: 'text',
  noBetter: 'text',
  worse: 'attention',
  tooFew: 'text',
};

/** The track record of one signal type in one direction, verdict first. */
export function RecordCard({ record }: { record: SignalRecord }): ReactNode {
  const { t } = useText();
  const { type, direction, horizons, completion } = record;
  const verdict = verdictOf(record);
  const eitherWay = directionsOf(type).length > 1;

  return (
    <Card testID="track-record">
      <View accessible style={{ gap: 2 }}>
        {eitherWay && (
          <Text variant="control" tone={DIRECTION_TONES[direction]}>
            {t(`record.when.${direction}`)}
          </Text>
        )}
        <Text variant="title" tone={VERDICT_TONES[verdict.kind]}>
          {verdict.kind === 'betterOnce' ? t('verdict.betterOnce', verdict) : t(`verdict.${verdict.kind}`)}
        </Text>
        <Text variant="secondary" tone="muted">
          {t(`verdict.${verdict.kind}.why`, { count: MIN_TRACK_CASES })}
        </Text>
      </View>
      {horizons.length > 0 &&
        TRACK_HORIZONS.map((days) => {
          const horizon = horizons.find((each) => each.days === days);
          return (
            <Fragment key={days}>
              <Divider />
              <Row accessible spread wrap>
                <Text variant="label">{t('record.after', { days })}</Text>
                <Text variant="secondary" tone="muted">
                  {horizon ? t('record.cases', { count: formatNumber(horizon.cases) }) : t('verdict.tooFew')}
                </Text>
              </Row>
              {horizon && <HorizonTable horizon={horizon} direction={direction} />}
            </Fragment>
          );
        })}
      {completion && (
        <>
          <Divider />
          <Row accessible>
            <View style={flex.fill}>
              <Text variant="label">
                {t(eitherWay ? `record.completed.${direction}` : 'record.completed')}
              </Text>
              <Text variant="secondary" tone="muted">
                {t('record.seenForming', { count: formatNumber(completion.cases) })}
              </Text>
            </View>
            <Text variant="title">{formatNumber(completion.completedPct)}%</Text>
          </Row>
        </>
      )}
    </Card>
  );
}
