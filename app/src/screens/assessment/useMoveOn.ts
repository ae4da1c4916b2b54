import { useEffect, useEffectEvent, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { usesScreenReader } from '~/platform/usesScreenReader';

/** Long enough to see the check mark. */
const SHOW_PICK_MS = 350;

interface FirstPick {
  questionId: string | undefined;
  optionKey: string;
  byScreenReader: Promise<boolean>;
}

interface MoveOnOptions {
  questionId: string | undefined;
  /** The option that the question shows as chosen. */
  chosenKey: string | undefined;
  /** True while a sheet or a dialog covers the question. */
  isCovered: boolean;
  moveOn: () => void;
}

/**
 * Moves on a moment after a question's first pick, and returns what to call at each pick. It stays
 * for a screen reader, and if the pick is changed, fails to store or is covered meanwhile.
 */
export function useMoveOn({ questionId, chosenKey, isCovered, moveOn }: MoveOnOptions) {
  const [first, setFirst] = useState<FirstPick | null>(null);
  if (first && (isCovered || first.questionId !== questionId)) setFirst(null);
  const due = first?.optionKey === chosenKey ? first : null;

  const move = useEffectEvent(moveOn);
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => {
      void due.byScreenReader.then((stays) => stays || move());
    }, SHOW_PICK_MS);
    return () => clearTimeout(timer);
  }, [due]);

  return (optionKey: string, press?: GestureResponderEvent) => {
    if (chosenKey === undefined) {
      setFirst({ questionId, optionKey, byScreenReader: usesScreenReader(press) });
    } else if (optionKey !== chosenKey) setFirst(null);
  };
}
