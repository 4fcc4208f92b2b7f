import { clamp } from '@/utils/numbers';

const DAILY_LIMIT = 0.3;

/** The exchange's price step. */
export function tickOf(price: number): number {
  if (price < 2000) return 1;
  if (price < 5000) return 5;
  if (price < 20_000) return 10;
  if (price < 50_000) return 50;
  if (price < 200_000) return 100;
  return price < 500_000 ? 500 : 1000;
}

export function onTick(price: number, round = Math.round): number {
  const tick = tickOf(price);
  return Math.max(1, round(price / tick) * tick);
}

/** The nearest price that can trade on a day with this base price. */
export function tradable(price: number, base: number): number {
  const near = onTick(price);
  if (Math.abs(near - base) < base * DAILY_LIMIT) return near;
  return clamp(
    near,
    onTick(base * (1 - DAILY_LIMIT), Math.ceil),
    onTick(base * (1 + DAILY_LIMIT), Math.floor),
  );
}
