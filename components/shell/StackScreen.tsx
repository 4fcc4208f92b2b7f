import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { flex } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';

import { DataNotices } from './DataNotices';
import { HeaderBar } from './HeaderBar';

/** A screen opened by a link has nothing beneath it, and goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  /** Words, or a control that takes their place. */
  title: ReactNode;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen. */
export function StackScreen({ title, actions, children }: Props): ReactNode {
  const { t } = useText();
  return (
    <View style={flex.fill}>
      <HeaderBar>
        <IconButton icon="arrow-back" tone="accent" label={t('common.back')} onPress={goBack} />
        {typeof title === 'string' ? (
          <Text variant="title" role="heading" numberOfLines={1} style={[flex.fill, { marginLeft: 4 }]}>
            {title}
          </Text>
        ) : (
          title
        )}
        {actions}
      </HeaderBar>
      <DataNotices />
      {children}
    </View>
  );
}
