import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { flex } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';

import { HeaderBar } from './HeaderBar';
import { Logo } from './Logo';

export function BrandHeader(): ReactNode {
  const { t } = useText();
  return (
    <HeaderBar branded>
      <Logo size={40} />
      <View style={[flex.fill, { marginLeft: 10 }]}>
        <Text variant="title" tone="accent" role="heading">
          {t('app.name')}
        </Text>
        <Text variant="caption" tone="dim" numberOfLines={1}>
          {t('app.tagline')}
        </Text>
      </View>
      <IconButton icon="search" label={t('shell.lookUp')} onPress={() => router.push('/lookup')} />
      <IconButton
        icon="settings-sharp"
        label={t('shell.settings')}
        onPress={() => router.push('/settings')}
      />
    </HeaderBar>
  );
}
