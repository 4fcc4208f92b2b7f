import { useText } from '@/contexts/LanguageContext';
import type { Restriction, SearchQuery } from '@/domain/search';
import { formatWon } from '@/utils/format';

import { useSectorName } from './useSectorName';
import { useSector } from './useSnapshot';
import { useWatchGroups } from './useWatchlist';

/** Words each of a query's conditions and filters in a short phrase. */
export function useRestrictionLabel(query: SearchQuery): (restriction: Restriction) => string {
  const { t, language } = useText();
  const sectorName = useSectorName();
  const sector = useSector(query.sectorId);
  const group = useWatchGroups().find(({ id }) => id === query.groupId);

  return (restriction) => {
    switch (restriction.kind) {
      case 'condition':
        return t(`signal.${restriction.key}`);
      case 'exclusion':
        return t(`filter.without.${restriction.key}`);
      case 'direction':
        return t(`direction.${query.direction}`);
      case 'status':
        return t('search.only', { choice: t(`status.${query.status}`) });
      case 'markets':
        return query.markets.map((market) => t(`market.${market}`)).join(', ');
      case 'capBand':
        return t('search.capBand', { band: t(`cap.${query.capBand}`) });
      case 'windowDays':
        return query.windowDays === 1 ? t('window.today') : t('window.last', { days: query.windowDays });
      case 'minTradedValue':
        return t('filter.tradedFrom', { value: formatWon(query.minTradedValue, language) });
      case 'minQuality':
        return t('filter.qualityFrom', { value: query.minQuality });
      case 'sectorId':
        return sector ? sectorName(sector) : t('filter.sector');
      case 'groupId':
        return group ? `★ ${group.name}` : t('filter.deletedGroup');
    }
  };
}
