import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attempt, Question } from '@mcg/core';

import { Screen } from '~/components/Screen';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { useStudent } from '~/data/account/useStudent';
import type { PartProgress } from '~/data/assessment/progress';

import { PART_NAMES } from '../wording';
import { Countdown } from './Countdown';
import { Pager } from './Pager';
import { Palette } from './Palette';
import { QuestionPanel } from './QuestionPanel';
import { RefusedNotice } from './RefusedNotice';
import { SaveLine } from './SaveLine';
import { SectionTabs } from './SectionTabs';
import { SubmitDialog } from './SubmitDialog';
import { UnwrittenNotice } from './UnwrittenNotice';

interface OpenPartProps {
  progress: PartProgress;
  attempt: Attempt;
  parts: PartProgress[];
  onSubmitted: () => void;
}

export function OpenPart({ progress, attempt, parts, onSubmitted }: OpenPartProps) {
  const { part, picks } = progress;
  const { questions } = part;
  const { place } = useStudent().sitting;
  const firstBlank = (among: Question[]) => among.find(({ id }) => !picks.has(id)) ?? among[0];
  const [questionId, setQuestionId] = useState(
    () => place.questionIn(attempt.id) ?? firstBlank(questions)?.id
  );
  const question = questions.find(({ id }) => id === questionId);
  const [overlay, setOverlay] = useState<'palette' | 'submit' | null>(null);

  useEffect(() => {
    if (questionId) place.moveTo(attempt.id, questionId);
  }, [place, attempt.id, questionId]);

  if (!question) throw new Error(`${PART_NAMES[part.id]} has no such question`);

  function goTo(next: Question | undefined) {
    setOverlay(null);
    if (next) setQuestionId(next.id);
  }
  const stepTo = (next: Question | undefined) => next && (() => goTo(next));

  return (
    <Screen
      title={PART_NAMES[part.id]}
      scroll={false}
      headline={<Countdown endsAt={attempt.endsAt} />}
      headerRight={
        <Tappable onPress={() => setOverlay('submit')} style={styles.submit}>
          <Text size="small" weight="medium" color="accent" centered maxScale={1.3}>
            Submit part
          </Text>
        </Tappable>
      }
      footer={
        <Pager
          onPrev={stepTo(questions[question.order - 2])}
          onNext={stepTo(questions[question.order])}
          onPalette={() => setOverlay('palette')}
        />
      }
    >
      <View>
        <SaveLine progress={progress} />
        <SectionTabs
          sections={part.sections}
          currentId={question.sectionId}
          onChoose={(id) => goTo(firstBlank(questions.filter(({ sectionId }) => sectionId === id)))}
        />
      </View>
      <QuestionPanel
        question={question}
        total={questions.length}
        chosenKey={picks.get(question.id)}
        notices={
          <>
            <RefusedNotice />
            <UnwrittenNotice progress={progress} />
          </>
        }
      />
      {overlay === 'palette' && (
        <Palette
          progress={progress}
          current={question}
          onChoose={goTo}
          onSubmit={() => setOverlay('submit')}
          onClose={() => setOverlay((open) => (open === 'palette' ? null : open))}
        />
      )}
      {overlay === 'submit' && (
        <SubmitDialog
          progress={progress}
          parts={parts}
          onSubmitted={onSubmitted}
          onCancel={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 10 },
});
