import type { ReactNode } from 'react';
import { BackHandler, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiagramTile } from '@/components/diagrams/DiagramTile';
import { Logo } from '@/components/shell/Logo';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import { changePrefs, usePref } from '@/hooks/usePrefs';

import { DisclaimerPoints } from './DisclaimerPoints';

const SHOWCASE = ['cup_handle', 'bull_flag', 'morning_star'] as const;

/** A shorter screen needs all its room to show the disclaimer whole. */
const MIN_SHOWCASE_HEIGHT = 760;

/** The disclaimer, which covers whatever screen the app opened on until it has been acknowledged once. */
export function Welcome(): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (usePref('disclaimerAccepted')) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('disclaimer.title')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => BackHandler.exitApp()}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView
          tabIndex={0}
          style={styles.scroller}
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.column, styles.content]}
        >
          <View style={styles.brand}>
            <Logo size={64} />
            <Text variant="hero" tone="accent">
              {t('app.name')}
            </Text>
            <Text tone="muted">{t('app.tagline')}</Text>
            {height >= MIN_SHOWCASE_HEIGHT && (
              <Row style={styles.showcase}>
                {SHOWCASE.map((type) => (
                  <DiagramTile key={type} type={type} />
                ))}
              </Row>
            )}
          </View>
          <Card variant="hero">
            <Text variant="title" role="heading">
              {t('disclaimer.title')}
            </Text>
            <DisclaimerPoints />
          </Card>
        </ScrollView>
        <View style={styles.column}>
          <Button label={t('common.ok')} onPress={() => changePrefs({ disclaimerAccepted: true })} />
        </View>
      </View>
    </Modal>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: SPACE.gutter },
    // A browser focuses the scroller as the dialog opens, and would ring the whole screen.
    scroller: { outlineStyle: 'solid', outlineWidth: 0 },
    showcase: { marginTop: 16 },
    content: { flexGrow: 1, gap: 16, paddingBottom: 0 },
    brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  });
