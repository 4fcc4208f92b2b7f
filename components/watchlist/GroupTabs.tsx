import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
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

interface TabProps {
  group: WatchGroup;
  isSelected: boolean;
  onSelect: (groupId: string) => void;
  onWidth: (groupId: string, width: number) => void;
}

const GroupTab = memo(function GroupTab({ group, isSelected, onSelect, onWidth }: TabProps): ReactNode {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={styles.tab}
      onLayout={({ nativeEvent }) => onWidth(group.id, nativeEvent.layout.width)}
      onPress={() => onSelect(group.id)}
    >
      <Text variant="heading" tone={isSelected ? 'text' : 'dim'} numberOfLines={1}>
        {group.name}
      </Text>
      {isSelected && <View style={styles.underline} />}
    </Touchable>
  );
});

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
  const noteWidth = useCallback(
    (id: string, width: number) => setWidths((known) => ({ ...known, [id]: width })),
    [],
  );
  const start = groups.slice(0, groups.indexOf(selected)).reduce((sum, { id }) => sum + (widths[id] ?? 0), 0);

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, start - PEEK) });
  }, [start]);

  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="tablist"
        aria-label={t('watch.groups')}
      >
        {groups.map((group) => (
          <GroupTab
            key={group.id}
            group={group}
            isSelected={group === selected}
            onSelect={onSelect}
            onWidth={noteWidth}
          />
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
