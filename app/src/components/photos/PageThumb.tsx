import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Pressable } from '../base/Pressable';
import { Inline, Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Photo, type PhotoRef } from './Photo';

interface PageThumbProps {
  photo: PhotoRef;
  index: number;
  total: number;
  onOpen: () => void;
  onMove?: (from: number, to: number) => void;
}

export function PageThumb({ photo, index, total, onOpen, onMove }: PageThumbProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Stack gap={space.xs}>
      <Pressable
        aria-label={t('documents.pages.open', { number, total })}
        onPress={onOpen}
        style={styles.page}
      >
        <Photo photo={photo} size="thumb" style={styles.sheet} />
        <Text variant="small" centred>
          {t('documents.pages.one', { number })}
        </Text>
      </Pressable>
      {onMove && total > 1 && (
        <Inline spread style={styles.moves}>
          <IconButton
            icon="back"
            label={t('documents.pages.earlier', { number })}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="forward"
            label={t('documents.pages.later', { number })}
            disabled={number === total}
            onPress={() => onMove(index, index + 1)}
          />
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xs },
  // One fill under both arrows shows which page they belong to.
  moves: { borderRadius: radius.round, backgroundColor: colors.field },
  sheet: {
    width: 2 * size.touch + space.sm,
    aspectRatio: Math.SQRT1_2,
    borderRadius: radius.well,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
});
