import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { STARTER_SCREENS } from '@/domain/search';
import { useSavedScreens } from '@/hooks/useSavedScreens';

import { EditScreenSheet } from './EditScreenSheet';
import { ScreenCard } from './ScreenCard';

const STARTERS = Object.keys(STARTER_SCREENS) as (keyof typeof STARTER_SCREENS)[];

/** The user's saved screens and then the starters, in one row that scrolls sideways. */
export function ScreenStrip(): ReactNode {
  const { t } = useText();
  const screens = useSavedScreens();
  const [editedId, setEditedId] = useState<string>();
  const edited = screens.find(({ id }) => id === editedId);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {screens.map(({ id, name, query }) => (
          <ScreenCard key={id} name={name} query={query} onEdit={() => setEditedId(id)} />
        ))}
        {STARTERS.map((name) => (
          <ScreenCard key={name} name={t(`starter.${name}`)} query={STARTER_SCREENS[name]} />
        ))}
      </ScrollView>
      {edited && <EditScreenSheet screen={edited} onClose={() => setEditedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.gutter },
  cards: { gap: 8, paddingHorizontal: SPACE.gutter },
});
