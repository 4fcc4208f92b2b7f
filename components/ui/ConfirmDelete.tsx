import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Card } from './Card';
import { flex, Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A centred question, shown for as long as it is rendered. The system's alert does nothing in a browser. */
export function ConfirmDelete({ title, message, onConfirm, onCancel }: Props): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Card variant="hero" style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <Row>
            <Button label={t('common.cancel')} variant="neutral" style={flex.fill} onPress={onCancel} />
            <Button label={t('common.delete')} variant="destructive" style={flex.fill} onPress={onConfirm} />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 20,
      backgroundColor: colors.scrim,
    },
    card: { width: '100%', maxWidth: 400, padding: 20, gap: 14, borderColor: colors.borderStrong },
  });
