import { seedMarket } from '@/test/seed';

/**
 * A snapshot as its single documents tell it. The app reads only the packs, so what a test expects from here
 * owes nothing to the app's unpacking or matching.
 */
export async function readPublished(firestore, date) {
  const read = async (name) =>
    (await firestore.collection(`snapshots/${date}/${name}`).get()).docs.map((document) => document.data());
  const [stocks, signals, sectors] = await Promise.all(['stocks', 'signals', 'sectors'].map(read));
  stocks.sort((a, b) => b.marketCap - a.marketCap);
  const dates = seedMarket(date).days.map((day) => day.date);
  const lastFiveDays = dates.slice(-5);
  const signalsOf = (stock) => signals.filter(({ code }) => code === stock.code);
  const has = (stock, type, status) =>
    signalsOf(stock).some(
      (signal) =>
        signal.type === type &&
        lastFiveDays.includes(signal.occurredOn) &&
        (!status || signal.status === status),
    );
  return {
    /** Largest first, as are the matches. */
    stocks,
    sectors,
    dates,
    lastFiveDays,
    signalsOf,
    matching: (types, status) => stocks.filter((stock) => types.every((type) => has(stock, type, status))),
  };
}

export const codesOf = (stocks) => stocks.map(({ code }) => code);
