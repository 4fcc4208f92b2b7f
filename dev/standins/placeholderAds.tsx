import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import type { AdBannerProps, AdProvider, TrackingConsent } from '@/integrations/ads/adProvider';

/** Set these on `globalThis` before the app loads to see the other outcomes. */
const script = globalThis as { adTracking?: TrackingConsent; adLoadFails?: boolean };

const WORDS = {
  ko: ['광고 자리 · 맞춤형 아님', '광고 자리 · 맞춤형'],
  en: ['Placeholder ad · non-personalised', 'Placeholder ad · personalised'],
};

function PlaceholderBanner({ personalised, onLoad, onError }: AdBannerProps): ReactNode {
  const { language } = useText();
  useEffect(() => (script.adLoadFails ? onError() : onLoad()), [onLoad, onError]);
  if (script.adLoadFails) return null;
  return (
    <Card variant="flush" style={styles.banner}>
      <Text variant="secondary" tone="muted">
        {WORDS[language][Number(personalised)]}
      </Text>
    </Card>
  );
}

export const adProvider: AdProvider = {
  AdBanner: PlaceholderBanner,
  requestTracking: async () => script.adTracking ?? 'denied',
};

const styles = StyleSheet.create({ banner: { height: 50, alignItems: 'center', justifyContent: 'center' } });
