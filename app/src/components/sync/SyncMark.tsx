import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useConflict, useData, useLink, useQueueLength } from '../../services/core';
import { breakpoints, radius, size, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';

interface Look {
  tone: Tone;
  icon: IconName;
  status: string;
  /** Left out while all is well, so that the title does not shift with every tap. */
  count?: number;
}

function useLook(): Look {
  const { t } = useTranslation();
  const { online, stalled, parked } = useLink();
  // Offline the mark says that changes are saved, and online that none is left to send.
  const pending = useQueueLength(online ? 'unsent' : 'stored');
  const count = parked + Number(useConflict().entry !== undefined);
  if (count > 0) return { tone: 'bad', icon: 'warning', status: t('sync.mark.attention', { count }), count };
  if (!online) {
    const status = pending > 0 ? t('sync.mark.kept', { count: pending }) : t('sync.mark.offline');
    return { tone: 'warning', icon: 'offline', status, count: pending };
  }
  const status = pending > 0 ? t('sync.mark.sending', { count: pending }) : t('sync.mark.synced');
  // A change that is gone in a moment would only make the icon flicker.
  const isBehind = stalled && pending > 0;
  return isBehind ? { tone: 'progress', icon: 'sync', status } : { tone: 'good', icon: 'tick', status };
}

/** Where the user's changes stand. It opens the list of those that wait. */
export function SyncMark(): ReactElement | null {
  return useData().workspace && <Mark />;
}

function Mark(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tone, icon, status, count } = useLook();
  const hasRoom = useWindowDimensions().width >= breakpoints.phone;
  const text = count !== undefined && (hasRoom ? status : count > 0 && String(count));
  return (
    <Pressable
      aria-label={t('sync.mark.name', { status })}
      onPress={() => navigation.navigate('PendingChanges')}
      style={styles.target}
    >
      <Badge tone={tone} icon={icon} text={text || undefined} />
    </Pressable>
  );
}

const Badge = memo(function Badge({
  tone,
  icon,
  text,
}: Pick<Look, 'tone' | 'icon'> & { text?: string }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].wash }]}>
      <Icon name={icon} size={16} tone={tone} />
      {text ? (
        <Text variant="small" tone={tone} style={styles.text}>
          {text}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.round,
    padding: space.sm,
  },
  text: { flexShrink: 1, paddingRight: space.xs },
});
