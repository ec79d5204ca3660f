import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useConflict, useData, useLink } from '../../services/core';
import { radius, size, space, tones, type Tone } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';

interface SyncBannerProps {
  style?: StyleProp<ViewStyle>;
}

interface Trouble {
  tone: Tone;
  message: string;
  review?: () => void;
}

function useTrouble(): Trouble | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isListShown = useRoute().name === 'PendingChanges';
  const { storageFull, unreadable, parked } = useLink();
  const conflict = useConflict();
  if (storageFull) return { tone: 'bad', message: t('sync.banner.storageFull') };
  if (conflict.entry) {
    return {
      tone: 'warning',
      message: t('sync.banner.conflict'),
      review: () => conflict.setPostponed(false),
    };
  }
  if (parked > 0 && !isListShown) {
    const review = (): void => navigation.navigate('PendingChanges');
    return { tone: 'bad', message: t('sync.banner.parked', { count: parked }), review };
  }
  return unreadable > 0
    ? { tone: 'warning', message: t('sync.banner.unreadable', { count: unreadable }) }
    : null;
}

/** Shows only what needs the user. Being offline does not. */
export function SyncBanner(props: SyncBannerProps): ReactElement | null {
  return useData().workspace && <Banner {...props} />;
}

function Banner({ style }: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const trouble = useTrouble();
  if (!trouble) return null;
  const { tone, message, review } = trouble;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].wash }, style]}
    >
      <Icon name="warning" tone={tone} filled />
      <Text style={styles.message}>{message}</Text>
      {review && <Button label={t('sync.banner.review')} variant="secondary" compact onPress={review} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    borderRadius: radius.card,
    padding: space.xs,
    paddingLeft: space.gap,
  },
  message: { flex: 1, paddingVertical: space.xs },
});
