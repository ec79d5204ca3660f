import type { CorrectiveAction } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Pressable, RecordMark, Stack, Text, useFormat } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { usePeople } from '../../../services/core';
import { colors, radius, space } from '../../../theme';

/** As tall as the photos beside it. */
export const LINK_HEIGHT = 56;

export function ActionLink({ action }: { action: CorrectiveAction }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const owner = usePeople().nameOf(action.ownerId);
  const standing =
    action.status === 'open'
      ? t('actions.due', { day: format.day(action.dueDate) })
      : t(`actions.statuses.${action.status}`);
  return (
    <Pressable onPress={() => navigation.navigate('Action', { id: action.id })} style={styles.link}>
      <Icon name="action" tone="accent" />
      <Inline wrap style={styles.middle}>
        <Stack gap={0} style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {action.description}
          </Text>
          <Text variant="caption">{`${owner} · ${standing}`}</Text>
        </Stack>
        <RecordMark id={action.id} />
      </Inline>
      <Icon name="forward" size={16} tone="neutral" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The mark drops under the words instead of squeezing them.
  middle: { flex: 1, rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 230,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: LINK_HEIGHT,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
});
