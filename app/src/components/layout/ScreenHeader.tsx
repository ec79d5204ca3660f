import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlacement } from '../../navigation';
import { space, useLayout } from '../../theme';
import type { IconName } from '../base/Icon';
import { Inline, Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { SyncMark } from '../sync/SyncMark';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** Beside the title where there is room, and under it otherwise. */
  actions?: ReactNode;
  /** The dark button at the top right. On a phone it is round and shows only its icon. */
  mainAction?: { label: string; icon: IconName; onPress: () => void } | false | null;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  mainAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = usePlacement();
  const { isPhone, isWide } = useLayout();
  return (
    <>
      <Inline gap={isPhone ? space.sm : space.gap} style={styles.header}>
        {goBack && <IconButton icon="back" label={t('common.back')} onPress={goBack} />}
        {leading}
        <Stack fill gap={0}>
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            style={isPhone && styles.smaller}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <SyncMark />
        {isWide && actions}
        {mainAction &&
          (isPhone ? (
            <IconButton variant="primary" {...mainAction} />
          ) : (
            <Button {...mainAction} style={isWide && Boolean(actions) && styles.steady} />
          ))}
      </Inline>
      {!isWide && actions ? <Inline wrap>{actions}</Inline> : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52 },
  // The button's words change with the view, and the switch beside it should stay put.
  steady: { minWidth: 208 },
  smaller: { fontSize: 22, lineHeight: 27 },
});
