import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Card, Glow, Inline, Stack, Text } from '../../components';
import { TypingScrollView } from '../../device/keyboard';
import { colors, size, space } from '../../theme';
import { LanguageChoice } from '../settings/LanguageChoice';

interface AuthCardProps {
  title: string;
  hint: string;
  children: ReactNode;
}

/** The app's icon: a score ring round a tick. */
function Mark(): ReactElement {
  const stroke = { fill: 'none', strokeWidth: 8.4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={44} height={44} viewBox="-51 -51 102 102">
      <Rect x={-51} y={-51} width={102} height={102} rx={28} fill={colors.primary} />
      <Circle r={29} stroke={colors.primaryHighlight} {...stroke} />
      <Path d="M0 -29A29 29 0 1 1 -25.1 -14.5" stroke={colors.accent} {...stroke} />
      <Path d="M-11.8 .8L-3.4 9.2L12.4 -7.8" stroke={colors.onPrimary} {...stroke} />
    </Svg>
  );
}

/** The one centred card of every screen that comes before the app proper. */
export function AuthCard({ title, hint, children }: AuthCardProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={styles.page}>
      <Glow />
      <TypingScrollView contentContainerStyle={styles.centre}>
        <Stack gap={space.card} style={[styles.column, { marginTop: top, marginBottom: bottom }]}>
          <Inline gap={space.gap} style={styles.middle}>
            <Mark />
            <Text variant="heading" color={colors.heading}>
              {t('common.appName')}
            </Text>
          </Inline>
          <Card gap={space.card} style={styles.card}>
            <Stack gap={space.xs}>
              <Text variant="title" role="heading" aria-level={1}>
                {title}
              </Text>
              <Text tone="neutral">{hint}</Text>
            </Stack>
            {children}
          </Card>
          <LanguageChoice style={styles.middle} />
        </Stack>
      </TypingScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.card },
  column: { width: '100%', maxWidth: size.signInCard },
  middle: { alignSelf: 'center' },
  card: { padding: 24 },
});
