import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { Inline } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { confirm, ConfirmHost } from '../dialogs/confirm';
import { FULL_WINDOW } from '../dialogs/Sheet';
import { Photo, type PhotoRef } from './Photo';

const ZOOM = 2.5;

/** Only iOS pinches a scroll view, so the small print on a page also has a button that enlarges it. */
function ZoomedPhoto({ photo, label, zoom }: { photo: PhotoRef; label: string; zoom: number }): ReactElement {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  return (
    <ScrollView
      maximumZoomScale={4}
      tabIndex={0}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.fill}
    >
      <ScrollView horizontal tabIndex={0}>
        <Photo
          photo={photo}
          size="full"
          label={label}
          style={{ width: width * zoom, height: height * zoom }}
        />
      </ScrollView>
    </ScrollView>
  );
}

interface PhotoViewerProps {
  photos: readonly PhotoRef[];
  index: number;
  onShow: (index: number | null) => void;
  onRemove?: (photo: PhotoRef) => void;
}

export function PhotoViewer({ photos, index, onShow, onRemove }: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isZoomed, setZoomed] = useState(false);
  const photo = photos[index];
  if (!photo) return null;
  const title = t('common.photos.open', { number: index + 1, total: photos.length });

  async function remove(unwanted: PhotoRef): Promise<void> {
    const question = { title: t('common.photos.removeTitle'), message: t('common.photos.removeMessage') };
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
              icon={isZoomed ? 'minus' : 'search'}
              label={t(isZoomed ? 'common.photos.zoomOut' : 'common.photos.zoomIn')}
              onPress={() => setZoomed(!isZoomed)}
            />
            {onRemove && (
              <IconButton
                icon="trash"
                label={t('common.photos.remove')}
                variant="danger"
                onPress={() => void remove(photo)}
              />
            )}
          </Inline>{' '}
        </Inline>
        <ZoomedPhoto key={index} photo={photo} label={title} zoom={isZoomed ? ZOOM : 1} />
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
  fill: { flex: 1 },
  bar: { padding: space.card },
  paging: { justifyContent: 'center' },
});
