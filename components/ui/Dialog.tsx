import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Card } from './Card';
import { flex, Row } from './Row';
import { Text } from './Text';

interface DialogProps {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  /** Android's back button, and Escape in a browser. */
  onRequestClose?: () => void;
}

/** A centred question, shown for as long as it is rendered. The system's alert does nothing in a browser. */
export function Dialog({ title, children, actions, onRequestClose }: DialogProps): ReactNode {
  const styles = useStyles(makeStyles);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onRequestClose}>
      <SafeAreaView style={styles.scrim}>
        <Card variant="hero" style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <ScrollView tabIndex={0} alwaysBounceVertical={false}>
            <View style={styles.body}>{children}</View>
          </ScrollView>
          <Row>{actions}</Row>
        </Card>
      </SafeAreaView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDelete({ title, message, onConfirm, onCancel }: ConfirmProps): ReactNode {
  const { t } = useText();
  const actions = (
    <>
      <Button label={t('common.cancel')} variant="neutral" style={flex.fill} onPress={onCancel} />
      <Button label={t('common.delete')} variant="destructive" style={flex.fill} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onRequestClose={onCancel}>
      <Text tone="muted">{message}</Text>
    </Dialog>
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
    card: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '100%',
      padding: 20,
      gap: 14,
      borderColor: colors.borderStrong,
    },
    body: { gap: 12 },
  });
