import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../device/keyboard';
import { colors, radius, shadows, size, space, useLayout } from '../../theme';
import { OnCardContext } from '../base/Card';
import { Inline } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { InDockContext, StretchContext } from '../layout/buttonContexts';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  width?: number;
  children?: ReactNode;
}

export const FULL_WINDOW: ModalProps = {
  visible: true,
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};

/**
 * A dialog's window. It is the platform's modal and not Paper's, which neither keeps a keyboard's focus
 * inside it nor passes on the screen's contexts. `above` is for what must open on top of it.
 */
export function Sheet(props: SheetProps & { above?: ReactNode }): ReactElement {
  const { title, onClose, actions, scroll = true, width = size.dialog, children, above } = props;
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Modal {...FULL_WINDOW} aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard style={styles.scrim}>
        <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={[styles.sheet, { maxWidth: width }]}>
            <OnCardContext value>
              <InDockContext value={false}>
                <StretchContext value={false}>
                  <Inline style={styles.header}>
                    <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
                      {title}
                    </Text>
                    <IconButton icon="close" label={t('common.dismiss')} variant="quiet" onPress={onClose} />
                  </Inline>
                  {scroll ? (
                    <ScrollView
                      keyboardShouldPersistTaps="handled"
                      style={styles.body}
                      contentContainerStyle={styles.content}
                    >
                      {children}
                    </ScrollView>
                  ) : (
                    <View style={[styles.body, styles.content]}>{children}</View>
                  )}
                  {actions ? (
                    <Inline wrap style={styles.actions}>
                      <StretchContext value={isPhone}>{actions}</StretchContext>
                    </Inline>
                  ) : null}
                </StretchContext>
              </InDockContext>
            </OnCardContext>
          </View>
        </View>
      </AboveKeyboard>
      {above}
    </Modal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.gap },
  sheet: {
    width: '100%',
    maxHeight: '100%',
    paddingBottom: PADDING,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  header: { padding: space.sm, paddingLeft: PADDING },
  title: { flex: 1, paddingVertical: space.xs },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.gap, paddingHorizontal: PADDING },
  actions: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingHorizontal: PADDING,
    paddingTop: PADDING,
  },
});
