import type { market as source } from '@/locales/ko/market';
import type { Translation } from '@/locales/types';

export const market = {
  'market.period': 'Period',
  'market.period.1': '1M',
  'market.period.3': '3M',
  'market.period.6': '6M',
  'market.period.12': '1Y',
  'market.since': 'Since {date}',
  'market.indexAsOf': 'As of {date}',
  'market.indexMissing': 'No data for this index yet.',
  'market.rising': '{count} up',
  'market.flat': '{count} flat',
  'market.falling': '{count} down',
  'market.breadthOn': 'Stocks on {date}',

  'market.sectors': 'Sectors',
  'market.byChange': 'By day change',
  'market.sector': 'Sector',
  'market.sectorChange': 'Day change, cap-weighted',
  'market.unclassified': 'These stocks have no sector on record.',
  'market.noSector': 'This sector is not in the data',
  'market.allSectors': 'See all sectors',
} satisfies Translation<typeof source>;
