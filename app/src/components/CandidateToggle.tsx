import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Caption, Text } from './Text';

interface CandidateToggleProps {
  candidate: string;
  coverage: string;
  action?: string;
  editing: boolean;
  onChange: (editing: boolean) => void;
}

/** Says whose figures a card shows, and opens or closes the form that changes them. */
export function CandidateToggle(props: CandidateToggleProps) {
  const { candidate, coverage, action = 'Change', editing, onChange } = props;
  return (
    <Tappable aria-expanded={editing} onPress={() => onChange(!editing)} style={styles.toggle}>
      <Row wrap rowGap={0}>
        <Text weight="medium" flex="grow">
          {candidate}
        </Text>
        <Row gap={2}>
          <Text size="small" weight="medium" color="accent">
            {editing ? 'Cancel' : action}
          </Text>
          <Icon name={editing ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
        </Row>
      </Row>
      <Caption>{coverage}</Caption>
    </Tappable>
  );
}

const styles = StyleSheet.create({ toggle: { justifyContent: 'center', gap: 2 } });
