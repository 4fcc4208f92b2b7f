import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignalDiagram } from '@/components/diagrams/SignalDiagram';
import { Card } from '@/components/ui/Card';
import { flex } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TEXT_SIZES } from '@/constants/typography';
import { useText } from '@/contexts/LanguageContext';
import { changePrefs, usePref, type Prefs } from '@/hooks/usePrefs';

import { SettingsCard } from './SettingsCard';

const THEMES: Prefs['theme'][] = ['light', 'dark', 'system'];
const LANGUAGES: Prefs['language'][] = ['ko', 'en', 'system'];

/** Theme, language and text size. A choice takes effect and is saved at once. */
export function DisplayCards(): ReactNode {
  const { t } = useText();
  return (
    <>
      <SettingsCard icon="contrast" title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={THEMES}
          value={usePref('theme')}
          labelOf={(theme) => t(`settings.theme.${theme}`)}
          onChange={(theme) => changePrefs({ theme })}
        />
      </SettingsCard>
      <SettingsCard icon="globe-outline" title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES}
          value={usePref('language')}
          labelOf={(language) => t(`settings.language.${language}`)}
          onChange={(language) => changePrefs({ language })}
        />
      </SettingsCard>
      <SettingsCard icon="text" title={t('settings.textSize')}>
        <Segmented
          label={t('settings.textSize')}
          options={TEXT_SIZES}
          value={usePref('textSize')}
          labelOf={(textSize) => t(`settings.textSize.${textSize}`)}
          onChange={(textSize) => changePrefs({ textSize })}
        />
        <Card variant="inset" accessible style={styles.preview}>
          <SignalDiagram type="double_bottom" size="thumbnail" />
          <View style={flex.fill}>
            <Text variant="heading">{t('signal.double_bottom')}</Text>
            <Text tone="muted">{t('settings.textSize.preview')}</Text>
          </View>
        </Card>
      </SettingsCard>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});
