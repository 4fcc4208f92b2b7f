import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { flex, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/layout';
import { useAds } from '@/contexts/AdsContext';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

/** The labelled banner at a screen's foot. It takes no room until an ad has loaded, or after one has failed. */
export function AdSlot(): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();
  const { AdBanner, consent } = useAds();
  const [outcome, setOutcome] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const onLoad = useCallback(() => setOutcome('loaded'), []);
  const onError = useCallback(() => setOutcome('failed'), []);
  if (consent === 'pending' || outcome === 'failed') return null;
  const loaded = outcome === 'loaded';

  return (
    <Row
      testID="ad-slot"
      aria-hidden={!loaded}
      style={loaded ? [styles.slot, { marginBottom: bottom }] : styles.collapsed}
    >
      {loaded && <Badge label={t('shell.ad')} />}
      <View style={flex.fill}>
        <AdBanner personalised={consent === 'granted'} onLoad={onLoad} onError={onError} />
      </View>
    </Row>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    slot: {
      paddingHorizontal: SPACE.gutter,
      paddingVertical: 4,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    collapsed: { height: 0, overflow: 'hidden' },
  });
