import { LIMITS } from '@hqms/domain/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { openSystemSettings } from '../../device/systemSettings';
import { useProblemText } from '../../locales';
import { colors, radius, space } from '../../theme';
import { Notice } from '../base/Notice';
import { Pressable } from '../base/Pressable';
import { Inline, Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { PageThumb } from './PageThumb';
import { Photo, type PhotoRef } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoAdder } from './usePhotoAdder';
import { wordsFor } from './words';

export interface PhotoRowProps {
  photos: readonly PhotoRef[];
  /** Without it, photos can only be looked at. */
  onAdd?: (jpegUri: string) => unknown;
  onRemove?: (photo: PhotoRef) => void;
  /** Called before the camera or library opens, which on Android may end the app. */
  onPicking?: () => void;
  /** They are a document's pages: numbered, and opened to be read. */
  pages?: boolean;
  /** Lets pages be put in another order. */
  onMove?: (from: number, to: number) => void;
  /** The side of a thumbnail. */
  size?: number;
  /** More in the same wrapping row. */
  children?: ReactNode;
}

// A browser's own chooser offers both the camera and the library.
const HAS_OWN_CAMERA = Platform.OS !== 'web';

export function PhotoRow({
  photos,
  onAdd,
  onRemove,
  onPicking,
  pages = false,
  onMove,
  size = 56,
  children,
}: PhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [shown, setShown] = useState<number | null>(null);
  const max = LIMITS.photosPerRecord;
  const room = max - photos.length;
  const adder = usePhotoAdder(room, (uri) => onAdd?.(uri));
  const adding = (origin: 'camera' | 'library') => () => {
    onPicking?.();
    adder.add(origin);
  };

  return (
    <Stack gap={space.sm}>
      <Inline wrap>
        {photos.map((photo, index) =>
          pages ? (
            <PageThumb
              key={photo.id ?? photo.uri}
              {...{ photo, index, onMove }}
              total={photos.length}
              onOpen={() => setShown(index)}
            />
          ) : (
            <Pressable
              key={photo.id ?? photo.uri}
              aria-label={t('common.photos.open', { number: index + 1, total: photos.length })}
              onPress={() => setShown(index)}
            >
              <Photo photo={photo} size="thumb" style={[styles.thumb, { width: size, height: size }]} />
            </Pressable>
          ),
        )}
        {onAdd && room > 0 && (
          <>
            <Button
              label={t(`${wordsFor(pages)}.add`)}
              icon="camera"
              variant="secondary"
              compact
              busy={adder.busy}
              onPress={adding(HAS_OWN_CAMERA ? 'camera' : 'library')}
              style={styles.adder}
            />
            {HAS_OWN_CAMERA && (
              <IconButton
                icon="gallery"
                label={t('common.photos.pick')}
                disabled={adder.busy}
                onPress={adding('library')}
                style={[styles.adder, styles.square]}
              />
            )}
          </>
        )}
        {children}
      </Inline>
      {adder.error !== null && <Notice tone="bad" message={adder.error} />}
      {onAdd && room <= 0 && adder.error === null && (
        <Text variant="caption">{problemText({ code: 'tooManyPhotos', params: { max } })}</Text>
      )}
      {adder.denied && (
        <Notice
          icon="camera"
          title={t(`common.photos.${adder.denied}Denied`)}
          message={t('common.photos.deniedHint')}
        >
          {openSystemSettings && (
            <Button
              label={t('common.photos.openSettings')}
              compact
              onPress={() => void openSystemSettings?.()}
            />
          )}
        </Notice>
      )}
      {shown !== null && (
        <PhotoViewer photos={photos} index={shown} pages={pages} onShow={setShown} onRemove={onRemove} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: radius.well, backgroundColor: colors.hairline },
  adder: { minHeight: 56, borderRadius: radius.field },
  square: { width: 56 },
});
