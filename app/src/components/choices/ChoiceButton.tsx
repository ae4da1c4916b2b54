import { StyleSheet, type ViewProps } from 'react-native';

import { type NamedSeat, formatNumber } from '@mcg/core';

import { useChoiceEdits, useChoiceNumber } from '~/data/choices/useChoices';

import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { LastEditNotice, useHasLastEdit } from './LastEditNotice';

function useToggle(seat: NamedSeat) {
  const number = useChoiceNumber(seat);
  const { add, remove } = useChoiceEdits();
  if (number === undefined) {
    return {
      label: 'Add to my choices',
      caption: 'Add',
      icon: 'plus' as const,
      onPress: () => add(seat),
    };
  }
  return {
    label: `Remove from my choices (no. ${formatNumber(number)})`,
    caption: `No. ${formatNumber(number)}`,
    icon: 'list' as const,
    onPress: () => remove(seat),
  };
}

export function ChoiceButton({ seat }: { seat: NamedSeat }) {
  const { label, icon, onPress } = useToggle(seat);
  const hasLastEdit = useHasLastEdit();
  return (
    <>
      <Button label={label} icon={icon} variant="secondary" onPress={onPress} />
      {hasLastEdit && <LastEditNotice />}
    </>
  );
}

interface ControlProps extends Pick<ViewProps, 'style'> {
  label: string;
  caption: string;
  icon: IconName;
  onPress: () => void;
}

/** An icon over a word, for the narrow column beside a result row. */
export function ChoiceControl({ label, caption, icon, onPress, style }: ControlProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.control, style]}>
      <Icon name={icon} size={22} color="accent" />
      <Text size="tiny" weight="bold" color="accent" maxScale={1}>
        {caption}
      </Text>
    </Tappable>
  );
}

export function RowChoiceControl({ seat, style }: { seat: NamedSeat } & Pick<ViewProps, 'style'>) {
  const toggle = useToggle(seat);
  const label = `${toggle.label}: ${seat.collegeName}, ${seat.courseName}, ${seat.quota}`;
  return <ChoiceControl {...toggle} label={label} style={style} />;
}

const styles = StyleSheet.create({
  control: { minWidth: 56, alignItems: 'center', justifyContent: 'center', paddingVertical: 4 },
});
