import { memo, type ReactNode } from 'react';

import { StockRow } from '@/components/list/StockRow';
import type { Stock } from '@/domain/market';

import { StarButton } from './StarButton';

export const RowWithStar = memo(function RowWithStar({ stock }: { stock: Stock }): ReactNode {
  return <StockRow stock={stock} accessory={<StarButton code={stock.code} />} />;
});
