import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { FONTS } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

import type { Label } from './marks';

/** On the narrowest phones a diagram shrinks a little, and this with it to 11 points. */
const FONT_SIZE = 11.3;
const LINE_HEIGHT = 1.25;
/** From the middle of a line of text down to its baseline, in font sizes. */
const BASELINE = 0.35;
const GAP = { across: 9, down: 6.5 };
const ANCHORS = ['end', 'middle', 'start'] as const;

/** A label beside its point on the canvas; `text` may have several lines. */
export function LabelText({ label, text }: { label: Label; text: string }): ReactNode {
  const { colors, textScale } = useTheme();
  const fontSize = FONT_SIZE * Math.max(1, textScale);
  const [[x, y], [right, up]] = [label.at, label.side];
  const lines = text.split('\n');
  const pitch = fontSize * LINE_HEIGHT;
  const middle = y - up * (GAP.down + (lines.length * pitch) / 2);

  return lines.map((line, row) => (
    <Text
      key={line}
      x={x + right * GAP.across}
      y={middle + (row - (lines.length - 1) / 2) * pitch + BASELINE * fontSize}
      textAnchor={ANCHORS[right + 1]}
      fontFamily={FONTS.bold}
      fontSize={fontSize}
      fill={colors[label.ink]}
    >
      {line}
    </Text>
  ));
}
