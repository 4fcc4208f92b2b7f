import type { Bars } from '@/engine/types';
import { readHistory } from '@/server/files';
import { stockHistories } from '@/server/scan/stockHistories';

export interface ChartedStock {
  code: string;
  name: string;
  bars: Bars;
}

export interface ChartedMarket {
  dates: string[];
  stocks: ChartedStock[];
}

/** Every stock's adjusted bars from the exchange files at `path`. */
export async function loadMarket(path: string): Promise<ChartedMarket> {
  const history = await readHistory([path]);
  const names = new Map<string, string>();
  for (const day of history.days) day.codes.forEach((code, row) => names.set(code, day.names[row]));
  return {
    dates: history.days.map((day) => day.date),
    stocks: Array.from(stockHistories(history), ({ code, bars }) => ({
      code,
      name: names.get(code) ?? '',
      bars,
    })),
  };
}
