import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { Inline } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { confirm, ConfirmHost } from '../dialogs/confirm';
import { FULL_WINDOW } from '../dialogs/Sheet';
import type { PhotoRef } from './Photo';
import { wordsFor } from './words';
import { ZoomedPhoto } from './ZoomedPhoto';

const ZOOMS = [1, 1.6, 2.5, 4];

interface PhotoViewerProps {
  photos: readonly PhotoRef[];
  index: number;
  /** They are a document's pages. */
  pages?: boolean;
  onShow: (index: number | null) => void;
  onRemove?: (photo: PhotoRef) => void;
}

export function PhotoViewer({
  photos,
  index,
  pages = false,
  onShow,
  onRemove,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [step, setStep] = useState(0);
  const photo = photos[index];
  if (!photo) return null;
  const words = wordsFor(pages);
  const title = t(`${words}.open`, { number: index + 1, total: photos.length });

  async function remove(unwanted: PhotoRef): Promise<void> {
    const question = { title: t(`${words}.removeTitle`), message: t('common.photos.removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))) return;
    onShow(null);
    onRemove?.(unwanted);
  }

  return (
    <Modal {...FULL_WINDOW} aria-label={title} onRequestClose={() => onShow(null)}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Inline spread style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={() => onShow(null)} />
          <Inline>
            <IconButton
              icon="zoomOut"
              label={t('common.photos.zoomOut')}
              disabled={step === 0}
              onPress={() => setStep(step - 1)}
            />
            <IconButton
              icon="zoomIn"
              label={t('common.photos.zoomIn')}
              disabled={step === ZOOMS.length - 1}
              onPress={() => setStep(step + 1)}
            />
            {onRemove && (
              <IconButton
                icon="trash"
                label={t(`${words}.remove`)}
                variant="danger"
                onPress={() => void remove(photo)}
              />
            )}
          </Inline>
        </Inline>
        <ZoomedPhoto key={index} photo={photo} label={title} isPage={pages} zoom={ZOOMS[step] ?? 1} />
        <Inline gap={space.gutter} style={[styles.bar, styles.paging]}>
          <IconButton
            icon="back"
            label={t('common.previous')}
            disabled={index === 0}
            onPress={() => onShow(index - 1)}
          />
          <Text variant="strong" color={colors.onPrimary}>
            {title}
          </Text>
          <IconButton
            icon="forward"
            label={t('common.next')}
            disabled={index === photos.length - 1}
            onPress={() => onShow(index + 1)}
          />
        </Inline>
      </View>
      <ConfirmHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.lightbox },
  bar: { padding: space.card },
  paging: { justifyContent: 'center' },
});
