import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Question } from '@mcg/core';

import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Sheet } from '~/components/Sheet';
import { Tappable } from '~/components/Tappable';
import { Caption, Hint, Text } from '~/components/Text';
import type { PartProgress } from '~/data/assessment/progress';
import { useAppearance } from '~/styles/appearance';
import { type Colors, metrics } from '~/styles/theme';

import { PART_NAMES } from '../wording';

/** The width of screen that one column of numbers needs, with its share of the margins. */
const COLUMN_WIDTH = 53;
/** Two rows stay in view above the current one. */
const LEAD_HEIGHT = 100;

const LEGEND = [
  { label: 'Answered', answered: true, current: false },
  { label: 'Unanswered', answered: false, current: false },
  { label: 'Current', answered: false, current: true },
];

/** Filled when answered, and square when current, so that neither rests on colour. */
function shapeOf(colors: Colors, answered: boolean, current: boolean) {
  const edge = answered ? colors.primary : colors.outline;
  return {
    backgroundColor: answered ? colors.primary : undefined,
    borderColor: current ? colors.text : edge,
    borderWidth: current ? 3 : 1,
    borderRadius: current ? metrics.tagRadius : metrics.pillRadius,
  };
}

const reportTop = (report: (top: number) => void) => (event: LayoutChangeEvent) =>
  report(event.nativeEvent.layout.y);

interface PaletteProps {
  progress: PartProgress;
  current: Question;
  onChoose: (question: Question) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function Palette({ progress, current, onChoose, onSubmit, onClose }: PaletteProps) {
  const { colors } = useAppearance();
  const { part, picks } = progress;
  const firstBlank = part.questions.find(({ id }) => !picks.has(id));
  const [sectionTop, setSectionTop] = useState(0);
  const [cellTop, setCellTop] = useState(0);
  const width = Math.min(useWindowDimensions().width, metrics.maxWidth);
  // Rounded down, so that a full row never adds up to more than the whole.
  const cellPercent = Math.floor(1000 / Math.floor(width / COLUMN_WIDTH)) / 10;

  function cell(question: Question) {
    const answered = picks.has(question.id);
    const isCurrent = question.id === current.id;
    const state = `${answered ? 'answered' : 'unanswered'}${isCurrent ? ', current' : ''}`;
    return (
      <View
        key={question.id}
        onLayout={isCurrent ? reportTop(setCellTop) : undefined}
        style={[styles.cell, { width: `${cellPercent}%` }]}
      >
        <Tappable
          aria-label={`Question ${question.order}, ${state}`}
          onPress={() => onChoose(question)}
          style={[styles.number, shapeOf(colors, answered, isCurrent)]}
        >
          <Text weight="medium" color={answered ? 'onPrimary' : 'text'} maxScale={1.5}>
            {question.order}
          </Text>
        </Tappable>
      </View>
    );
  }

  const legend = (
    <Row wrap gap={14} rowGap={4}>
      {LEGEND.map((entry) => (
        <Row key={entry.label} gap={5}>
          <View style={[styles.sample, shapeOf(colors, entry.answered, entry.current)]} />
          <Caption maxScale={1.4}>{entry.label}</Caption>
        </Row>
      ))}
    </Row>
  );
  const footer = firstBlank ? (
    <Button
      label="Go to first unanswered"
      variant="secondary"
      maxScale={1.3}
      onPress={() => onChoose(firstBlank)}
    />
  ) : (
    <Button label={`Finish ${PART_NAMES[part.id]}`} maxScale={1.3} onPress={onSubmit} />
  );

  return (
    <Sheet
      title="Question palette"
      onClose={onClose}
      header={legend}
      footer={footer}
      scrollTo={sectionTop + Math.max(0, cellTop - LEAD_HEIGHT)}
    >
      {part.sections.map((section) => {
        const questions = part.questions.filter(({ sectionId }) => sectionId === section.id);
        const done = questions.filter(({ id }) => picks.has(id)).length;
        return (
          <View
            key={section.id}
            onLayout={section.id === current.sectionId ? reportTop(setSectionTop) : undefined}
            style={styles.section}
          >
            <Row>
              <Text role="heading" aria-level={3} weight="medium" flex="fill">
                {section.title}
              </Text>
              {done === questions.length && <Icon name="check" size={16} color="good" />}
              <Hint>{`${done} of ${questions.length}`}</Hint>
            </Row>
            <Row wrap gap={0} rowGap={6}>
              {questions.map(cell)}
            </Row>
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: { width: 14, height: 14 },
  section: { gap: metrics.gap, paddingBottom: metrics.gap },
  cell: { alignItems: 'center' },
  number: { alignItems: 'center', justifyContent: 'center' },
});
