import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attempt, Question } from '@mcg/core';

import { Screen } from '~/components/Screen';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { useStudent } from '~/data/account/useStudent';
import type { PartProgress } from '~/data/assessment/progress';
import { metrics } from '~/styles/theme';

import { useMoveOn } from '../useMoveOn';
import { PART_NAMES } from '../wording';
import { Countdown } from './Countdown';
import { Pager } from './Pager';
import { Palette } from './Palette';
import { QuestionPanel } from './QuestionPanel';
import { RefusedNotice } from './RefusedNotice';
import { SaveLine } from './SaveLine';
import { SectionTabs } from './SectionTabs';
import { SubmitDialog } from './SubmitDialog';
import { TapGuard } from './TapGuard';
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
  const { place, pick } = useStudent().sitting;
  const firstBlank = (among: Question[]) => among.find(({ id }) => !picks.has(id)) ?? among[0];
  const [questionId, setQuestionId] = useState(
    () => place.questionIn(attempt.id) ?? firstBlank(questions)?.id
  );
  const question = questions.find(({ id }) => id === questionId);
  const [overlay, setOverlay] = useState<'palette' | 'submit' | null>(null);
  const chosenKey = question && picks.get(question.id);
  const next = question && questions[question.order];

  function goTo(target: Question | undefined) {
    setOverlay(null);
    if (target) setQuestionId(target.id);
  }
  const stepTo = (target: Question | undefined) => target && (() => goTo(target));
  const notePick = useMoveOn({
    questionId,
    chosenKey,
    isCovered: overlay !== null,
    moveOn: () => goTo(next),
  });

  useEffect(() => {
    if (questionId) place.moveTo(attempt.id, questionId);
  }, [place, attempt.id, questionId]);

  if (!question) throw new Error(`${PART_NAMES[part.id]} has no such question`);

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
        <TapGuard questionId={question.id}>
          <Pager
            onPrev={stepTo(questions[question.order - 2])}
            onNext={stepTo(next)}
            onPalette={() => setOverlay('palette')}
          />
        </TapGuard>
      }
    >
      <View>
        <SaveLine progress={progress} />
        <SectionTabs
          part={part}
          currentId={question.sectionId}
          onChoose={(id) => goTo(firstBlank(questions.filter(({ sectionId }) => sectionId === id)))}
        />
      </View>
      <TapGuard questionId={question.id} style={styles.panel}>
        <QuestionPanel
          question={question}
          total={questions.length}
          chosenKey={chosenKey}
          onPick={(optionKey, press) => {
            void pick(part.id, question.id, optionKey);
            notePick(optionKey, press);
          }}
          notices={
            <>
              <RefusedNotice />
              <UnwrittenNotice progress={progress} />
            </>
          }
        />
      </TapGuard>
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
  panel: { flex: 1, gap: metrics.gap },
  submit: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 10 },
});
