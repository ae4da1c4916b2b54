import { StyleSheet } from 'react-native';

import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { metrics } from '~/styles/theme';

const MAX_SCALE = 1.5;

interface PagerProps {
  /** Undefined at the first question. */
  onPrev: (() => void) | undefined;
  /** Undefined at the last, where a thumb that keeps tapping gets the palette and never a submit. */
  onNext: (() => void) | undefined;
  onPalette: () => void;
}

export function Pager({ onPrev, onNext, onPalette }: PagerProps) {
  return (
    <Row>
      <Button
        label="Prev"
        variant="secondary"
        disabled={!onPrev}
        maxScale={MAX_SCALE}
        onPress={() => onPrev?.()}
        style={styles.step}
      />
      <Tappable
        aria-label="Question palette"
        onPress={onPalette}
        edge="border"
        style={styles.palette}
      >
        <Icon name="grid" />
      </Tappable>
      <Button
        label={onNext ? 'Next' : 'Review'}
        maxScale={MAX_SCALE}
        onPress={onNext ?? onPalette}
        style={styles.step}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingHorizontal: metrics.gap },
  palette: {
    width: 56,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: metrics.border,
    borderRadius: metrics.pillRadius,
  },
});
