import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Notice, Ring, Stack, Text } from '../../../components';
import { useIsOnline } from '../../../services/core';
import type { ShownAssignment } from '../../../services/training';
import { space } from '../../../theme';

interface QuizResultProps {
  assignment: ShownAssignment;
  passMark: number;
}

const TONES = { failed: 'warning', passed: 'good', expired: 'neutral' } as const;

export function QuizResult({ assignment, passMark }: QuizResultProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, score, handedIn } = assignment;
  if (handedIn) {
    const message = t(isOnline ? 'training.result.marking' : 'training.result.offline');
    return <Notice tone="progress" icon="clock" message={message} />;
  }
  if (score === null || status === 'assigned') return null;
  return (
    <Inline gap={space.card} role="status">
      <Ring
        value={score / 100}
        label={t('training.percent', { value: score })}
        tone={TONES[status]}
        size={96}
      />
      <Stack fill gap={2}>
        <Text variant="heading">{t(`training.result.titles.${status}`)}</Text>
        <Text variant="caption">{t(`training.result.hints.${status}`, { passMark })}</Text>
      </Stack>
    </Inline>
  );
}
