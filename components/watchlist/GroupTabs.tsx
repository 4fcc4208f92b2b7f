import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePagePadding } from '@/components/shell/Page';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import type { WatchGroup } from '@/domain/watchlist';

const TAB_PADDING = 10;

/** How much of the tab before the selected one stays in view. */
const PEEK = 40;

interface Props {
  groups: WatchGroup[];
  selected: WatchGroup;
  onSelect: (groupId: string) => void;
  onNewGroup: () => void;
}

export function GroupTabs({ groups, selected, onSelect, onNewGroup }: Props): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const paddingHorizontal = usePagePadding().paddingHorizontal - TAB_PADDING;
  const strip = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});

  useEffect(() => {
    const before = groups.slice(0, groups.indexOf(selected));
    const start = before.reduce((sum, { id }) => sum + (widths[id] ?? 0), 0);
    strip.current?.scrollTo({ x: Math.max(0, start - PEEK) });
  }, [groups, selected, widths]);

  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="tablist"
        aria-label={t('watch.groups')}
      >
        {groups.map(({ id, name }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === selected.id}
            style={styles.tab}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((known) => ({ ...known, [id]: layout.width }))
            }
            onPress={() => onSelect(id)}
          >
            <Text variant="heading" tone={id === selected.id ? 'text' : 'dim'} numberOfLines={1}>
              {name}
            </Text>
            {id === selected.id && <View style={styles.underline} />}
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.rule} />
      <Touchable style={styles.tab} onPress={onNewGroup}>
        <Icon name="add" size={16} tone="accent" />
        <Text variant="control" tone="accent">
          {t('watch.newGroup')}
        </Text>
      </Touchable>
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
    tab: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minWidth: TOUCH_TARGET,
      maxWidth: 190,
      minHeight: TOUCH_TARGET + 2,
      paddingHorizontal: TAB_PADDING,
    },
    underline: {
      position: 'absolute',
      left: TAB_PADDING,
      right: TAB_PADDING,
      bottom: 0,
      height: 3,
      borderRadius: 2,
      backgroundColor: colors.accent,
    },
    rule: { width: 1, height: 22, backgroundColor: colors.borderStrong },
  });
