import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Card';
import { useAds } from '@/contexts/AdsContext';
import { useText } from '@/contexts/LanguageContext';

import { DisclaimerPoints } from './DisclaimerPoints';
import { Fact, SettingsCard } from './SettingsCard';

/** The disclaimer, privacy, and the app's version and credits. */
export function AboutCards(): ReactNode {
  const { t } = useText();
  const { consent } = useAds();
  return (
    <>
      <SettingsCard icon="document-text-outline" title={t('disclaimer.title')}>
        <DisclaimerPoints />
      </SettingsCard>
      <SettingsCard icon="lock-closed-outline" title={t('settings.privacy')}>
        <Fact
          name={t('settings.tracking')}
          value={t(`settings.tracking.${consent}`)}
          hint={t(consent === 'granted' ? 'settings.ads.personalised' : 'settings.ads.general')}
        />
        <Divider />
        <Fact
          name={t('settings.storage')}
          value={t('settings.storage.device')}
          hint={t('settings.storage.hint')}
        />
      </SettingsCard>
      <SettingsCard icon="phone-portrait-outline" title={t('settings.about')}>
        <Fact
          name={t('settings.version')}
          value={Constants.expoConfig?.version ?? ''}
          hint={t('settings.fontCredit')}
        />
      </SettingsCard>
    </>
  );
}
