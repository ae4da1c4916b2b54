import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Question } from '@mcg/core';

import { Box } from '~/components/Box';
import { useAnnouncement } from '~/components/LiveText';
import { Option } from '~/components/Option';
import { Heading, Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

// Usable screen heights, divided by the student's text scale.
const ROOMY_HEIGHT = 700;
const CRAMPED_HEIGHT = 520;

/** The largest type in which the longest question still fits above its options. */
function wordingSize(room: number) {
  if (room >= 760) return 'title';
  return room >= 620 ? 'large' : 'body';
}

interface QuestionPanelProps {
  question: Question;
  total: number;
  chosenKey: string | undefined;
  /** Shown above the wording, where they move no option. */
  notices: ReactNode;
  onPick: (optionKey: string, press?: GestureResponderEvent) => void;
}

/**
 * The options stand at the bottom and the wording takes what is left, so that no option moves
 * from one question to the next. Where large text leaves no room for that, the two scroll as one.
 */
export function QuestionPanel(props: QuestionPanelProps) {
  const { question, total, chosenKey, notices, onPick } = props;
  const { fontScale, grounds } = useAppearance();
  const insets = useSafeAreaInsets();
  const room = (useWindowDimensions().height - insets.top - insets.bottom) / fontScale;
  const roomy = room >= ROOMY_HEIGHT;
  const isPair = question.options.length === 2;
  const position = `Question ${question.order} of ${total}`;
  useAnnouncement(`${position}. ${question.text}`);

  const wording = (
    <Box gap={4}>
      {!roomy && notices}
      <Text size={roomy ? 'small' : 'tiny'} weight="medium" color="accent">
        {position}
      </Text>
      <Heading size={wordingSize(room)} weight="medium">
        {question.text}
      </Heading>
    </Box>
  );
  const options = (
    <View
      role="radiogroup"
      aria-label={question.text}
      style={roomy ? styles.roomyOptions : styles.options}
    >
      {question.options.map(({ key, text }) => (
        <Option
          key={`${question.id} ${key}`}
          role="radio"
          label={text}
          checked={key === chosenKey}
          style={[roomy ? styles.roomyOption : styles.option, isPair && styles.oneOfTwo]}
          onPress={(press?: GestureResponderEvent) => onPick(key, press)}
        />
      ))}
    </View>
  );

  const cramped = room < CRAMPED_HEIGHT;

  return (
    <>
      {roomy && notices}
      <Box aria-live="polite" fill>
        {/* The key returns each new question to its first line. */}
        <ScrollView
          key={question.id}
          tabIndex={0}
          persistentScrollbar
          style={roomy && [styles.card, grounds.accentTint]}
          contentContainerStyle={[styles.content, roomy && styles.cardContent]}
        >
          {wording}
          {cramped && options}
        </ScrollView>
      </Box>
      {!cramped && options}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: 12 },
  card: { marginVertical: 4, borderRadius: metrics.containerRadius },
  cardContent: { justifyContent: 'center', padding: 18 },
  options: { gap: 4 },
  option: { minHeight: metrics.target, gap: 4, paddingHorizontal: metrics.gap, paddingVertical: 4 },
  roomyOptions: { gap: metrics.gap, marginBottom: metrics.gap },
  roomyOption: { minHeight: 52 },
  oneOfTwo: { minHeight: 92 },
});
