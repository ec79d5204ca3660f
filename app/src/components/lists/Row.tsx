import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space, type Tone } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { IconWell } from '../base/IconWell';
import { Pill, type PillProps } from '../base/Pill';
import { Pressable } from '../base/Pressable';
import { RowText } from '../base/Text';

export interface RowContentProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  status?: PillProps;
  /** After the status. In a row that can be tapped, this must not be a button. */
  trailing?: ReactNode;
}

export function RowContent({
  title,
  caption,
  icon,
  tone,
  leading,
  status,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconWell icon={icon} tone={tone} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <RowText variant="strong" numberOfLines={3}>
            {title}
          </RowText>
          {caption ? (
            <RowText variant="caption" numberOfLines={5}>
              {caption}
            </RowText>
          ) : null}
        </View>
        {status && <Pill {...status} />}
        {trailing}
      </View>
    </>
  );
}

/** One line of a card or menu. With `onPress` it is a button and shows a chevron. */
export function Row({ onPress, ...content }: RowContentProps & { onPress?: () => void }): ReactElement {
  return onPress ? (
    <Pressable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon name="forward" size={16} tone="neutral" />
    </Pressable>
  ) : (
    <View style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

/** Rows in a card, with a hairline between them. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: 56, paddingVertical: 11 },
  // A long status or mark drops under the words instead of squeezing them.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 165, minWidth: '55%' },
});
