import { handOverSchema } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { useTranslation } from 'react-i18next';
import { toast, useForm, type Form } from '../../../components';
import { usePlanningWrites } from '../../../services/planning';
import { useWorkload, type HeldWork } from './useWorkload';

export interface Successors {
  leadAuditorId: Id | null;
  ownerId: Id | null;
}

export interface HandOverState extends HeldWork {
  userId: Id;
  hasWork: boolean;
  form: Form<Successors>;
}

/** The form that hands a user's work on. `afterwards` is part of its save, and fails it likewise. */
export function useHandOver(userId: Id, afterwards?: () => Promise<void>): HandOverState {
  const { t } = useTranslation();
  const writes = usePlanningWrites();
  const work = useWorkload(userId);
  const form = useForm<Successors, typeof handOverSchema>({
    schema: handOverSchema,
    initialValues: { leadAuditorId: null, ownerId: null },
    toInput: ({ leadAuditorId, ownerId }) => ({
      ...(work.audits.length > 0 && { leadAuditorId }),
      ...(work.actions.length > 0 && { ownerId }),
    }),
    async onSubmit(input) {
      await writes.handOver(userId, input);
      toast(t('planning.handOver.done'));
      await afterwards?.();
    },
  });
  return { ...work, userId, form, hasWork: work.audits.length + work.actions.length > 0 };
}
