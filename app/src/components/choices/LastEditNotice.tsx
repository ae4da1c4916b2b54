import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStudent } from '~/data/account/useStudent';
import { useChoices } from '~/data/choices/useChoices';

import { useAnnouncement } from '../LiveText';
import { Notice } from '../Notice';

/** Whether there is a last edit to tell of. An edit is told of only on the screen that made it. */
export function useHasLastEdit(): boolean {
  const { forgetLastEdit } = useStudent().choices;
  useFocusEffect(useCallback(() => forgetLastEdit, [forgetLastEdit]));
  return useChoices(({ lastEdit }) => (lastEdit.undo ?? lastEdit.refusal) !== undefined);
}

/** What the last edit of the choices did, with its undo, or why it was not made. */
export function LastEditNotice() {
  const { choices } = useStudent();
  const { undo, refusal } = useChoices(({ lastEdit }) => lastEdit);
  useAnnouncement(undo?.message ?? '');
  const dismiss = { label: 'OK', onPress: choices.forgetLastEdit };
  if (refusal) return <Notice tone="accent" text={refusal} action={dismiss} />;
  if (!undo) return null;
  const takeBack = { label: 'Undo', onPress: () => void choices.undo() };
  return (
    <Notice tone="quiet" text={undo.message} action={undo.edits.length > 0 ? takeBack : dismiss} />
  );
}
