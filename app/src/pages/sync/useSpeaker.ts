import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components/useFormat';
import { useWorkspace } from '../../services/core';
import type { Speaker } from './wording';

export const useSpeaker = (): Speaker => ({
  t: useTranslation().t,
  format: useFormat(),
  workspace: useWorkspace(),
});
