import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useHasSnapshot } from '@/hooks/useSnapshot';

interface Props {
  code: string;
  name: string;
  accessory: ReactNode;
}

/** A watched stock that the snapshot lacks. Without any snapshot, nothing is claimed about it. */
export function MissingStock({ code, name, accessory }: Props): ReactNode {
  const { t } = useText();
  const delisted = useHasSnapshot();
  return (
    <Card variant="bare" testID="stock-row" style={styles.card}>
      <Row accessible style={flex.fill}>
        <View style={flex.fill}>
          <Text variant="heading" tone={delisted ? 'muted' : 'text'} numberOfLines={1}>
            {name}
          </Text>
          <Text testID="listing" variant="secondary" tone="muted">
            {delisted ? `${code} · ${t('watch.unlisted')}` : code}
          </Text>
        </View>
        {delisted && (
          <Text variant="control" tone="muted">
            {t('watch.noData')}
          </Text>
        )}
      </Row>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 8,
    paddingVertical: 8,
    paddingLeft: SPACE.cardPadding,
  },
});
