import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { RevealContext } from '../layout/reveal';

/** Another object for each save that fails. */
export const FailedSaveContext = createContext<object | null>(null);

const answered = new WeakSet<object>();

/** The context's value, and what sets it. A failure that marks no field scrolls to none, then or later. */
export function useFailedSave(): [failedSave: object | null, onOutcome: (isSaved: boolean) => void] {
  const [failedSave, setFailedSave] = useState<object | null>(null);
  useEffect(() => {
    if (failedSave) answered.add(failedSave);
  }, [failedSave]);
  return [failedSave, (isSaved) => setFailedSave(isSaved ? null : {})];
}

/** A ref for a field, which is scrolled to if it is the first with an error after a failed save. */
export function useFirstError(hasError: boolean): RefObject<View | null> {
  const field = useRef<View>(null);
  const failedSave = useContext(FailedSaveContext);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (!hasError || !failedSave || !field.current || answered.has(failedSave)) return;
    answered.add(failedSave);
    reveal?.(field.current);
  }, [hasError, failedSave, reveal]);
  return field;
}
