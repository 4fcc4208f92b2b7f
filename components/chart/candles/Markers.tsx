import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { MARKER_SIZE, type Marker } from '@/components/chart/geometry';
import { Pinned } from '@/components/chart/parts/Pinned';
import { pinnedAt, type Place } from '@/components/chart/parts/pinning';
import { useMirrored } from '@/components/chart/parts/useMirrored';
import { Text } from '@/components/ui/Text';
import { DIRECTION_TONES } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

const TIP = 4;

interface Props {
  markers: DerivedValue<Marker[]>;
  selectedId?: string;
}

function Pin({ markers, selectedId, ids, direction }: Props & Pick<Marker, 'ids' | 'direction'>): ReactNode {
  const { colors } = useTheme();
  const [newest] = ids;
  const place = (): Place => {
    'worklet';
    const marker = markers.get().find((each) => each.ids[0] === newest);
    return pinnedAt((marker?.x ?? 0) - MARKER_SIZE / 2, (marker?.y ?? 0) - MARKER_SIZE / 2, Boolean(marker));
  };
  const tone = DIRECTION_TONES[direction];
  const color = colors[tone];
  const isSelected = selectedId !== undefined && ids.includes(selectedId);
  const tip =
    direction === 'bull'
      ? { top: 1 - 2 * TIP, borderBottomColor: color }
      : { bottom: 1 - 2 * TIP, borderTopColor: color };
  return (
    <Pinned testID={`chart-marker-${direction}`} place={place} style={styles.pin}>
      <View style={[styles.tip, tip]} />
      <View style={[styles.head, { borderColor: color, backgroundColor: isSelected ? color : colors.card }]}>
        <Text
          variant="badge"
          tone={isSelected ? 'onAccent' : tone}
          allowFontScaling={false}
          style={styles.count}
        >
          {ids.length}
        </Text>
      </View>
    </Pinned>
  );
}

/** Pins that count the signals of their days; the one with the signal on show is solid. */
export function Markers(props: Props): ReactNode {
  const { markers } = props;
  const groups = useDerivedValue(() => markers.get().map(({ ids, direction }) => ({ ids, direction })));
  return useMirrored(groups, []).map((group) => <Pin key={group.ids[0]} {...props} {...group} />);
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', pointerEvents: 'auto', cursor: 'pointer' },
  tip: { position: 'absolute', borderWidth: TIP, borderColor: 'transparent' },
  head: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
  },
  count: { fontSize: 11, lineHeight: 14 },
});
