import { answeredIn, scoreOf, sectionScores, totalOf } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, ProgressBar, Ring, Stack, Text, useFormat } from '../../../components';
import { useAuditItems, type WholeAudit } from '../../../services/audits';
import { scoreTone, space, type Tone } from '../../../theme';
import { useSectionName } from '../../round/state/progress';
import { useScoreCaptions } from '../useScoreCaptions';

const ANSWERS = [
  ['compliant', 'good'],
  ['nonCompliant', 'bad'],
  ['na', 'neutral'],
] as const;

/** The score and each section's, beside the department's previous ones. */
export function ScoreSummary({ audit }: { audit: WholeAudit }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tally, previous, status } = audit;
  const sections = sectionScores(useAuditItems(audit.id));
  const nameOf = useSectionName(sections.length);
  // A lone section would only repeat the ring, so the answers are counted instead.
  const showsSections = sections.length > 1 && status !== 'cancelled';
  const isScored = status === 'completed' || status === 'closed';
  // A cancelled audit never has a score, provisional or not.
  const score = status === 'inProgress' ? scoreOf(tally) : audit.score;
  const { lastTime, under } = useScoreCaptions();

  return (
    <View style={styles.summary}>
      <Ring
        value={(score ?? 0) / 100}
        label={format.score(score)}
        caption={status === 'inProgress' ? t('round.progress.soFar') : under(score, previous)}
        tone={scoreTone(score)}
        size={128}
      />
      <Stack gap={10} style={styles.bars}>
        {!isScored && (
          <Bar
            name={t('round.progress.answeredOf', { answered: answeredIn(tally), total: totalOf(tally) })}
            share={answeredIn(tally) / totalOf(tally)}
            tone="progress"
          />
        )}
        {showsSections &&
          sections.map((one) => (
            <Bar
              key={one.section ?? ''}
              name={nameOf(one.section)}
              before={lastTime(previous?.sections.find(({ section }) => section === one.section))}
              figure={format.score(one.score)}
              share={(one.score ?? 0) / 100}
              tone={scoreTone(one.score)}
            />
          ))}
        {isScored &&
          !showsSections &&
          ANSWERS.map(([result, tone]) => (
            <Bar
              key={result}
              name={t(`round.results.${result}`)}
              figure={format.number(tally[result])}
              share={tally[result] / totalOf(tally)}
              tone={tone}
            />
          ))}
        {status === 'inProgress' && <Text variant="caption">{t('round.audit.provisional')}</Text>}
      </Stack>
    </View>
  );
}

interface BarProps {
  name: string;
  share: number;
  tone: Tone;
  figure?: string;
  before?: string;
}

function Bar({ name, share, tone, figure, before }: BarProps): ReactElement {
  return (
    <Stack gap={space.xs}>
      <Inline>
        <Text variant="caption" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {before !== undefined && <Text variant="caption">{before}</Text>}
        {figure !== undefined && (
          <Text variant="strong" style={styles.figure}>
            {figure}
          </Text>
        )}
      </Inline>
      <ProgressBar value={share} tone={tone} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.gutter,
    rowGap: space.gap,
  },
  bars: { flexGrow: 1, flexShrink: 1, flexBasis: 240, minWidth: 0 },
  name: { flex: 1 },
  figure: { minWidth: 42, fontSize: 13, textAlign: 'right' },
});
