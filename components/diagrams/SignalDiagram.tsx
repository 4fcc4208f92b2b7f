import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { SignalKey, SignalState } from '@/domain/signals';
import { useSignalText } from '@/hooks/useSignalText';

import { DRAWINGS } from './drawings';
import { LabelText } from './LabelText';
import { FULL, layOutFull, layOutThumbnail, THUMBNAIL } from './layout';
import { MarkLayer, type DiagramSize } from './MarkLayer';
import { label, type Diagram } from './marks';

function LabelledDiagram({ type, diagram }: { type: SignalKey; diagram: Diagram }): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const textOf = useSignalText(type);
  const { panes, height } = layOutFull(diagram);
  return (
    <View
      accessible
      role="img"
      aria-label={t('explain.diagram', { name: t(`signal.${type}`) })}
      style={[styles.full, { aspectRatio: FULL.width / height }]}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FULL.width} ${height}`}>
        {panes.map(({ title, marks, labels, top }) => (
          <G key={top}>
            {top > 0 && <Line x1={0} x2={FULL.width} y1={top} y2={top} stroke={colors.border} />}
            <MarkLayer marks={marks} size="full" />
            {labels.concat(title ? label(title, [2, top], 'belowRight', 'dim') : []).map((each) => (
              <LabelText key={each.word} label={each} text={textOf(`diagram.${each.word}`)} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

interface Props {
  type: SignalKey;
  /** A thumbnail is 72 by 48 and wordless; a full diagram is labelled and fills its parent's width. */
  size: DiagramSize;
  stage?: SignalState;
}

/** The textbook picture of a signal, on a clear ground. */
export const SignalDiagram = memo(function SignalDiagram({ type, size, stage = 'completed' }: Props) {
  const diagram = DRAWINGS[type](stage);
  if (size === 'full') return <LabelledDiagram type={type} diagram={diagram} />;
  return (
    <Svg aria-hidden testID="signal-thumbnail" width={THUMBNAIL.width} height={THUMBNAIL.height}>
      <MarkLayer marks={layOutThumbnail(diagram)} size="thumbnail" />
    </Svg>
  );
});

const styles = StyleSheet.create({ full: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
