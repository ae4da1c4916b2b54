import { StyleSheet } from 'react-native';

import { MAX_COMPARE_ROWS, MIN_COMPARE_ROWS } from '@mcg/core';

import { Button, IconButton } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Text } from '~/components/Text';

import type { Ticks } from '../useTicks';

export function CompareBar({ ticks, onCompare }: { ticks: Ticks; onCompare: () => void }) {
  const count = ticks.keys.length;
  const tooFew = count < MIN_COMPARE_ROWS;
  return (
    <>
      {ticks.refused && <Notice tone="accent" text={`Compare up to ${MAX_COMPARE_ROWS} rows`} />}
      <Row style={styles.bar}>
        <IconButton label="Clear ticks" icon="x" onPress={ticks.clear} />
        <Text size="small" aria-live="polite" maxScale={1.3} style={styles.count}>
          {tooFew ? 'Tick one more' : `${count} ticked`}
        </Text>
        <Button label="Compare" disabled={tooFew} onPress={onCompare} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { gap: 4 }, count: { flex: 1 } });
