import type { Id } from '@hqms/domain/records';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePhotoSource } from '../../services/photos';
import { colors, radius, space, tones } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** A record's photo, or a picked file whose record does not exist yet. */
export type PhotoRef = { id: Id; uri?: undefined } | { id?: undefined; uri: string };

interface PhotoProps {
  photo: PhotoRef;
  size: 'thumb' | 'full';
  /** Left out where a button round it has the name. */
  label?: string;
  /** Tells its width ÷ height once it has loaded. */
  onShape?: (ratio: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ photo, size, label = '', onShape, style }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(photo.id, size);
  const uri = photo.uri ?? source.uri;
  const isThumb = size === 'thumb';
  const tone = source.parked ? 'bad' : 'neutral';
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        // Held in memory only, so that no copy outlives the sign-in.
        <Image
          source={uri}
          accessibilityLabel={label}
          cachePolicy="memory"
          contentFit={isThumb ? 'cover' : 'contain'}
          onLoad={onShape && (({ source: { width, height } }) => onShape(width / height))}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source.unavailable && (
        <View style={styles.missing}>
          <Icon name="offline" tone="neutral" />
          {!isThumb && <Text tone="neutral">{t('common.photos.unavailable')}</Text>}
        </View>
      )}
      {isThumb && (source.waiting || source.parked) && (
        <View
          role="img"
          aria-label={t(source.parked ? 'common.photos.failed' : 'common.photos.waiting')}
          style={[styles.mark, { backgroundColor: tones[tone].wash }]}
        >
          <Icon name={source.parked ? 'warning' : 'sync'} size={14} tone={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  missing: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.well,
    backgroundColor: colors.field,
  },
  mark: { position: 'absolute', right: 3, bottom: 3, padding: 3, borderRadius: radius.round },
});
