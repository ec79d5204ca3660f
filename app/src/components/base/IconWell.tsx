import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconWell({ icon, tone = 'accent', size = 40 }: IconWellProps): ReactElement {
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: tones[tone].wash }]}>
      <Icon name={icon} size={size / 2} tone={tone} filled />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.well },
});
