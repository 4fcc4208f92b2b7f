import { DAY_FIGURES, type Market } from '@/domain/market';
import type { FileDay } from '@/server/files/downloads';
import type { FileContent } from '@/server/files/readBatch';

// Copying every day's codes, names and markets between threads would cost as much as parsing them. So each
// distinct text crosses once, and from then on its position does.

interface PackedDay extends Omit<FileDay, 'codes' | 'names' | 'markets'> {
  codes: Int32Array;
  names: Int32Array;
  markets?: Int32Array;
}

interface PackedContent extends Omit<FileContent, 'days'> {
  days: PackedDay[];
  newTexts: string[];
}

export type ThreadMessage = PackedContent | { refusal: string };

/** Packs one thread's files in turn. Gives a message, and the buffers to hand over with it. */
export function contentPacker(): (content: FileContent) => [PackedContent, ArrayBuffer[]] {
  const positionOf = new Map<string, number>();
  return (content) => {
    const newTexts: string[] = [];
    const pack = (texts: readonly string[]): Int32Array => {
      const positions = new Int32Array(texts.length);
      for (let at = 0; at < texts.length; at++) {
        positions[at] = positionOf.get(texts[at]) ?? positionOf.size;
        if (positions[at] < positionOf.size) continue;
        positionOf.set(texts[at], positions[at]);
        newTexts.push(texts[at]);
      }
      return positions;
    };
    const days = content.days.map((day) => ({
      ...day,
      codes: pack(day.codes),
      names: pack(day.names),
      markets: day.markets && pack(day.markets),
    }));
    const buffers = days.flatMap((day) => DAY_FIGURES.map((figure) => day[figure].buffer as ArrayBuffer));
    return [{ ...content, days, newTexts }, buffers];
  };
}

/** Unpacks one thread's messages, in the order in which they were packed. */
export function contentUnpacker(): (packed: PackedContent) => FileContent {
  const texts: string[] = [];
  const unpack = (positions: Int32Array): string[] => {
    const unpacked = new Array<string>(positions.length);
    for (let at = 0; at < positions.length; at++) unpacked[at] = texts[positions[at]];
    return unpacked;
  };
  return ({ newTexts, ...content }) => {
    for (const text of newTexts) texts.push(text);
    const days = content.days.map((day) => ({
      ...day,
      codes: unpack(day.codes),
      names: unpack(day.names),
      markets: day.markets && (unpack(day.markets) as Market[]),
    }));
    return { ...content, days };
  };
}
