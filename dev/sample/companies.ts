import type { Market } from '@/domain/market';
import { compareText } from '@/utils/collections';
import { clamp } from '@/utils/numbers';

import { drawLife, type Life, type Role } from './events';
import { Identities } from './identities';
import type { Random } from './random';
import { SECTORS, SPAC_SECTOR } from './sectors';

export interface Company extends Life {
  code: string;
  name: string;
  market: Market;
  sector: string;
  role: Role;
  /** Price and market cap on the last day, in won. */
  price: number;
  marketCap: number;
  /** The deviation of a day's own move, as a share of the price. */
  volatility: number;
  /** The share of its stock that changes hands on an ordinary day. */
  turnover: number;
}

/** Roles are dealt in turn, so that a market of this many stocks has one of each. */
const ROLE_CYCLE = 60;
const ROLES: Record<number, Role> = {
  1: 'preferred',
  5: 'listing',
  9: 'split',
  14: 'spac',
  19: 'halt',
  25: 'consolidation',
  31: 'preferred',
  35: 'listing',
  40: 'delisting',
  47: 'lasting halt',
  53: 'halt',
};

const SECTOR_DRAW = SECTORS.flatMap((sector) => Array<typeof sector>(sector.weight).fill(sector));
const SPAC_ENDINGS = [3, 5, 8, 11, 12].map((number) => `스팩${number}호`);
const MEDIAN_CAP = { KOSPI: 350e9, KOSDAQ: 110e9, leader: 9e12 };

function drawCompany(position: number, dayCount: number, identities: Identities, random: Random): Company {
  const role = ROLES[position % ROLE_CYCLE] ?? 'plain';
  const market = position % 3 === 0 ? 'KOSPI' : 'KOSDAQ';
  const isLeader = ROLES[(position + 1) % ROLE_CYCLE] === 'preferred';
  const sector = random.pick(SECTOR_DRAW);
  const marketCap = Math.max(8e9, MEDIAN_CAP[isLeader ? 'leader' : market] * Math.exp(1.3 * random.bell()));
  const size = marketCap / MEDIAN_CAP.KOSDAQ;
  return {
    code: identities.code(role === 'listing'),
    name: identities.name(role === 'spac' ? SPAC_ENDINGS : sector.trades),
    market,
    sector: sector.name,
    role,
    price: clamp(
      6000 * size ** 0.55 * Math.exp(0.7 * random.bell()),
      role === 'consolidation' ? 4000 : 700,
      900_000,
    ),
    marketCap,
    volatility: clamp(0.022 * size ** -0.08 * Math.exp(0.3 * random.bell()), 0.013, 0.036),
    turnover: 0.006 * size ** -0.15 * Math.exp(0.6 * random.bell()),
    ...drawLife(role, dayCount, random),
  };
}

function preferredShareOf(parent: Company, random: Random): Company {
  const [last, suffix] = random.chance(0.8) ? ['5', '우'] : ['K', '2우B'];
  return {
    ...parent,
    code: parent.code.slice(0, -1) + last,
    name: parent.name + suffix,
    role: 'preferred',
    price: parent.price * random.between(0.5, 0.8),
    marketCap: parent.marketCap * random.between(0.005, 0.05),
  };
}

function asSpac(company: Company, random: Random): Company {
  const [price, marketCap] = [random.between(2010, 2200), random.between(8e9, 25e9)];
  return { ...company, sector: SPAC_SECTOR, price, marketCap, volatility: 0.0015, turnover: 0.002 };
}

/** `stockCount` companies that are listed on the last day, and those delisted before it, in code order. */
export function drawCompanies(stockCount: number, dayCount: number, random: Random): Company[] {
  const identities = new Identities(random);
  const companies: Company[] = [];
  for (let surviving = 0; surviving < stockCount;) {
    let company = drawCompany(companies.length, dayCount, identities, random);
    if (company.role === 'preferred') company = preferredShareOf(companies[companies.length - 1], random);
    if (company.role === 'spac') company = asSpac(company, random);
    companies.push(company);
    if (company.listed.from < dayCount && company.listed.to === dayCount) surviving++;
  }
  return companies.sort((a, b) => compareText(a.code, b.code));
}
