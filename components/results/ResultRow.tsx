import { memo, type ReactNode } from 'react';

import { MiniChart } from '@/components/list/MiniChart';
import { SignalBadges } from '@/components/list/SignalBadges';
import { openChart, StockRow } from '@/components/list/StockRow';
import { Badge } from '@/components/ui/Badge';
import { flex, Row } from '@/components/ui/Row';
import { template } from '@/components/ui/template';
import { Text } from '@/components/ui/Text';
import { StarButton } from '@/components/watchlist/StarButton';
import { useText } from '@/contexts/LanguageContext';
import type { Stock } from '@/domain/market';
import { leadingSignal, matchedSignals, type SearchQuery } from '@/domain/search';
import type { ThumbnailPack } from '@/domain/snapshot';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatWon } from '@/utils/format';

interface Props {
  stock: Stock;
  query: SearchQuery;
  isNew: boolean;
  viewedLast: boolean;
  thumbnails?: ThumbnailPack;
}

const Details = template<'badges' | 'facts' | 'chart'>(({ slot }) => (
  <Row>
    <Row wrap gap={4} style={flex.fill}>
      {slot('badges')}
      <Text variant="caption" tone="dim" style={{ width: '100%' }}>
        {slot('facts')}
      </Text>
    </Row>
    {slot('chart')}
  </Row>
));

export const ResultRow = memo(function ResultRow({
  stock,
  query,
  isNew,
  viewedLast,
  thumbnails,
}: Props): ReactNode {
  const { t, language } = useText();
  const signals = matchedSignals(useSnapshot().index, query, stock.code);
  const leading = leadingSignal(signals);
  const facts = [
    leading?.quality !== undefined && t('results.quality', { value: leading.quality }),
    t('results.traded', { value: formatWon(stock.tradedValue, language) }),
  ];

  return (
    <StockRow
      stock={stock}
      mark={isNew && <Badge testID="new-mark" tone="accent" label={t('results.new')} />}
      accessory={<StarButton code={stock.code} />}
      outlined={viewedLast}
      onPress={() => openChart(stock.code, { signal: leading?.id, from: 'results' })}
    >
      <Details
        badges={<SignalBadges signals={signals} />}
        facts={facts.filter(Boolean).join(' · ')}
        chart={<MiniChart pack={thumbnails} code={stock.code} signal={leading} />}
      />
    </StockRow>
  );
});
