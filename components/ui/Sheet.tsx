import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { flex, Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_HEIGHT_SHARE = 0.82;

interface Props {
  open: boolean;
  /** Called once the user has closed the sheet, by whatever means. */
  onClose: () => void;
  title: string;
  /** The closing action's words; "Close" by default. */
  closeLabel?: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls under the title when it does not fit. */
export function Sheet({ open, onClose, title, closeLabel, children }: Props): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef(false);

  useEffect(() => {
    if (open) modal.current?.present();
    else if (presented.current) modal.current?.dismiss();
    presented.current = open;
  }, [open]);

  useFocusEffect(
    useCallback(() => {
      if (!open || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        modal.current?.dismiss();
        return true;
      });
      return () => listener.remove();
    }, [open]),
  );

  function handleDismiss(): void {
    if (!presented.current) return;
    presented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      stackBehavior="push"
      maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
      topInset={insets.top}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      keyboardBlurBehavior="restore"
      backdropComponent={Scrim}
      backgroundComponent={Surface}
      handleComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.top}>
          <View style={styles.handle} />
          <Row>
            <Text variant="title" role="heading" numberOfLines={1} style={flex.fill}>
              {title}
            </Text>
            <Touchable style={styles.close} onPress={() => modal.current?.dismiss()}>
              <Text variant="heading" tone="accent">
                {closeLabel ?? t('common.close')}
              </Text>
            </Touchable>
          </Row>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.gutter }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Scrim(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Surface({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles(makeStyles).surface]} />;
}

const makeStyles = ({ colors }: Theme) => {
  const surface = {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  };
  return StyleSheet.create({
    surface: { ...surface, pointerEvents: 'none' },
    top: { ...surface, paddingHorizontal: SPACE.gutter, paddingTop: 8, paddingBottom: 4 },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: 2,
      backgroundColor: colors.borderStrong,
    },
    close: {
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    content: { paddingHorizontal: SPACE.gutter, gap: 8 },
  });
};
