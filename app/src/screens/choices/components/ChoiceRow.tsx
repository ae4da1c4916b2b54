import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { Box } from '~/components/Box';
import { IconButton } from '~/components/Button';
import { MarkTag } from '~/components/MarkTag';
import { Tappable } from '~/components/Tappable';
import { Caption, Text } from '~/components/Text';
import { metrics } from '~/styles/theme';

import type { ChoiceLine } from '../lines';

/** Between the controls of a small phone, larger names would break in mid-word. */
const NAME_SCALE = 1.6;

interface ChoiceRowProps {
  line: ChoiceLine;
  index: number;
  isLast: boolean;
  year: number;
  onMove: (index: number) => void;
  onAskPosition: () => void;
  onRemove: () => void;
}

export function ChoiceRow(props: ChoiceRowProps) {
  const { line, index, isLast, year, onMove, onAskPosition, onRemove } = props;
  const number = formatNumber(index + 1);
  const where = [line.code && `MCC code ${line.code}`, line.place].filter(Boolean).join(' · ');
  return (
    <Box testID="choice" ground="card" style={styles.card}>
      <View style={styles.controls}>
        <Tappable
          aria-label={`Move no. ${number} to a position`}
          onPress={onAskPosition}
          ground="accentTint"
          style={styles.number}
        >
          <Text size="small" weight="bold" color="accent" maxScale={1.3}>
            {number}
          </Text>
        </Tappable>
        <IconButton label={`Remove no. ${number}`} icon="trash-2" onPress={onRemove} />
      </View>
      <View style={styles.facts}>
        <Text size="small" weight="bold" maxScale={NAME_SCALE}>
          {line.college}
        </Text>
        <Text size="small" maxScale={NAME_SCALE}>
          {line.course}
        </Text>
        {where !== '' && <Caption>{where}</Caption>}
        <View style={styles.figures}>
          {line.closingRank !== null && (
            <Caption>
              <Text size="small" weight="bold">
                {formatNumber(line.closingRank)}
              </Text>
              {` closing rank, ${year}`}
            </Caption>
          )}
          {line.step && <MarkTag mark={line.step} brief />}
        </View>
        {line.note !== '' && (
          <Text size="tiny" color="caution">
            {line.note}
          </Text>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          label={`Move no. ${number} up`}
          icon="arrow-up"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          label={`Move no. ${number} down`}
          icon="arrow-down"
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 6,
    padding: 4,
    marginBottom: metrics.gap,
    borderRadius: metrics.cardRadius,
  },
  controls: { justifyContent: 'space-between' },
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: metrics.cardRadius },
  facts: { flex: 1, gap: 2, paddingVertical: 4 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
