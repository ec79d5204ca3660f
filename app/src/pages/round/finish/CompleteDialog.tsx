import { completionSchema, scoreOf, type Audit } from '@hqms/domain/audits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDialog,
  Inline,
  Ring,
  Stack,
  Text,
  TextField,
  toast,
  useForm,
  useFormat,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActionsOf, useAuditWrites } from '../../../services/audits';
import { scoreTone, space } from '../../../theme';
import { useScoreCaptions } from '../../audits/useScoreCaptions';
import { useRound } from '../state/context';
import { useProgress } from '../state/progress';

const conclusionSchema = completionSchema.pick(['conclusion']);
const ANSWERS = ['compliant', 'nonCompliant', 'na'] as const;

interface CompleteDialogProps {
  audit: Audit;
  onClose: () => void;
}

export function CompleteDialog({ audit, onClose }: CompleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const captions = useScoreCaptions();
  const navigation = useAppNavigation();
  const writes = useAuditWrites();
  const { previous } = useRound();
  const tally = useProgress((progress) => progress.tally);
  const actions = useActionsOf(audit.id);
  const [seen] = useState(audit);
  const score = scoreOf(tally);
  const form = useForm({
    schema: conclusionSchema,
    initialValues: { conclusion: audit.conclusion ?? '' },
    async onSubmit({ conclusion }) {
      await writes.complete(seen, conclusion);
      toast(t('round.finish.done'));
      navigation.popTo('Audit', { id: audit.id });
    },
  });
  return (
    <FormDialog
      title={t('round.finish.title')}
      submitLabel={t('round.finish.confirm')}
      form={form}
      onClose={onClose}
    >
      <Inline gap={space.gutter}>
        <Ring
          value={(score ?? 0) / 100}
          label={format.score(score)}
          caption={captions.under(score, previous)}
          tone={scoreTone(score)}
        />
        <Stack fill gap={space.xs}>
          {ANSWERS.map((result) => (
            <Inline key={result} spread>
              <Text>{t(`round.results.${result}`)}</Text>
              <Text variant="strong">{tally[result]}</Text>
            </Inline>
          ))}
          <Text variant="caption">{t('round.finish.actions', { count: actions.length })}</Text>
        </Stack>
      </Inline>
      <TextField
        label={t('round.finish.conclusion')}
        optional
        multiline
        hint={t('round.finish.freezes')}
        {...form.field('conclusion')}
      />
    </FormDialog>
  );
}
