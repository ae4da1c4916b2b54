import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Longer than the gap in a double tap, and too short to read a question in. */
const UNSEEN_MS = 400;

/**
 * Takes no touch just after the question has changed, since that touch was meant for the question
 * before. Keyboards and screen readers are not held up.
 */
export function TapGuard({ questionId, style, ...props }: ViewProps & { questionId: string }) {
  const [seenId, setSeenId] = useState(questionId);
  useEffect(() => {
    const timer = setTimeout(() => setSeenId(questionId), UNSEEN_MS);
    return () => clearTimeout(timer);
  }, [questionId]);
  return (
    <View {...props} collapsable={false} style={[style, seenId !== questionId && styles.guarded]} />
  );
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
