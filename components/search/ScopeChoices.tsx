import type { ReactNode } from 'react';

import { useText } from '@/contexts/LanguageContext';
import { MARKETS } from '@/domain/market';
import { CAP_BANDS, LARGE_CAP_FLOOR, MID_CAP_FLOOR, WINDOW_DAYS } from '@/domain/search';
import { changeQuery, useSearchQuery } from '@/hooks/useSearch';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatMonthDay, formatWon } from '@/utils/format';

import { ChoiceRow } from './ChoiceRow';

const MARKET_CHOICES = [...MARKETS, 'both'] as const;

export function ScopeChoices(): ReactNode {
  const { t, language } = useText();
  const query = useSearchQuery();
  const [latest, ...earlier] = useSnapshot().index.dates.slice(0, query.windowDays).map(formatMonthDay);
  const [mid, large] = [MID_CAP_FLOOR, LARGE_CAP_FLOOR].map((floor) => formatWon(floor, language));
  const capHints = {
    all: undefined,
    large: t('range.from', { value: large }),
    mid: t('range.between', { from: mid, to: large }),
    small: t('range.under', { value: mid }),
  };

  return (
    <>
      <ChoiceRow
        label={t('search.window')}
        hint={
          earlier.length > 0 ? t('range.between', { from: earlier[earlier.length - 1], to: latest }) : latest
        }
        options={WINDOW_DAYS}
        value={query.windowDays}
        labelOf={(days) => (days === 1 ? t('window.today') : t('window.days', { days }))}
        onChange={(windowDays) => changeQuery({ windowDays })}
      />
      <ChoiceRow
        label={t('search.market')}
        options={MARKET_CHOICES}
        value={query.markets.length === 1 ? query.markets[0] : 'both'}
        labelOf={(market) => t(`market.${market}`)}
        onChange={(market) => changeQuery({ markets: market === 'both' ? [...MARKETS] : [market] })}
      />
      <ChoiceRow
        label={t('search.cap')}
        hint={capHints[query.capBand]}
        options={CAP_BANDS}
        value={query.capBand}
        labelOf={(band) => t(`cap.${band}`)}
        onChange={(capBand) => changeQuery({ capBand })}
      />
    </>
  );
}
