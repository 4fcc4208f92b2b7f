import { DAY_FIGURES, MARKETS } from '@/domain/market';
import type { FileDay } from '@/server/files/downloads';
import type { FileContent } from '@/server/files/fileReader';
import { type Label, labelColumns } from '@/server/files/reports/listings';

// Copying every day's codes, names and markets between threads would cost as much as parsing them. So a stock's
// label crosses once, and from then on its position does.

interface PackedDay extends Omit<FileDay, 'codes' | 'names' | 'markets'> {
  labelPositions: Int32Array;
}

export interface PackedContent extends Omit<FileContent, 'days'> {
  days: PackedDay[];
  newLabels: Label[];
}

/** Packs one thread's files in turn. */
export function contentPacker(): (content: FileContent) => PackedContent {
  const lastSent = new Map<string, Label & { position: number }>();
  let sentCount = 0;
  return (content) => {
    const newLabels: Label[] = [];
    const days = content.days.map(({ codes, names, markets, ...day }) => {
      const labelPositions = new Int32Array(codes.length);
      for (let at = 0; at < codes.length; at++) {
        let label = lastSent.get(codes[at]);
        if (label?.name !== names[at] || label.market !== markets?.[at]) {
          label = { code: codes[at], name: names[at], market: markets?.[at], position: sentCount++ };
          lastSent.set(label.code, label);
          newLabels.push(label);
        }
        labelPositions[at] = label.position;
      }
      return { ...day, labelPositions };
    });
    return { ...content, days, newLabels };
  };
}

export function buffersOf({ days }: PackedContent): ArrayBuffer[] {
  return days.flatMap((day) => DAY_FIGURES.map((figure) => day[figure].buffer as ArrayBuffer));
}

/** Unpacks one thread's messages, in the order in which they were packed. */
export function contentUnpacker(): (packed: PackedContent) => FileContent {
  const labels: Label[] = [];
  return ({ newLabels, ...content }) => {
    for (const { code, name, market } of newLabels) {
      // Unlike its copy, the constant is compared without reading its letters.
      labels.push({ code, name, market: MARKETS.find((constant) => constant === market) });
    }
    const days = content.days.map(({ labelPositions, ...day }) => ({
      ...day,
      ...labelColumns(labels, labelPositions),
    }));
    return { ...content, days };
  };
}
