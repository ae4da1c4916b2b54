import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { matchesWords } from '~/data/directory/matchesWords';

import { Button } from './Button';
import { ChipChecks, type ValueSet } from './Chip';
import { Notice } from './Notice';
import { Option } from './Option';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Heading, Text } from './Text';

const SEARCHABLE_FROM = 12;

export interface PickerOption<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  /** Other words by which the search box finds it. */
  keywords?: string;
  /** Neighbouring options of one group stand under its name. */
  group?: string;
}

interface PickerSheetProps<Value extends string> {
  title: string;
  options: readonly PickerOption<Value>[];
  /** Offered above the options, to pick many at once. */
  sets?: readonly ValueSet<Value>[];
  selected: readonly Value[];
  onChange: (selected: Value[]) => void;
  onClose: () => void;
  /** A tap past `count` selects nothing and shows `message`. */
  limit?: { count: number; message: string };
}

/** Picks any number of options. Each tap takes effect at once. */
export function PickerSheet<Value extends string>(props: PickerSheetProps<Value>) {
  const { title, options, sets = [], selected, onChange, onClose, limit } = props;
  const [search, setSearch] = useState('');
  const [refused, setRefused] = useState(false);
  const searchable = options.length >= SEARCHABLE_FROM;
  const matches = matchesWords(search);
  const shown = options.filter(({ label, group = '', keywords = '' }) =>
    matches(`${group} ${label} ${keywords}`)
  );

  function change(next: Value[]) {
    const tooMany = limit !== undefined && next.length > limit.count;
    setRefused(tooMany);
    if (!tooMany) onChange(next);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={searchable}
      header={searchable && <SearchBox label="Search" value={search} onChangeText={setSearch} />}
      footer={
        <>
          {refused && limit && <Notice tone="accent" text={limit.message} />}
          <Row>
            <Button
              label="Clear"
              variant="plain"
              disabled={selected.length === 0}
              onPress={() => change([])}
            />
            <Button label="Done" onPress={onClose} style={styles.done} />
          </Row>
        </>
      }
    >
      {sets.length > 0 && search === '' && (
        <ChipChecks
          label="Pick many at once"
          options={sets}
          selected={selected}
          onChange={change}
        />
      )}
      {shown.map(({ value, label, detail, group }, index) => {
        const checked = selected.includes(value);
        return (
          <Fragment key={value}>
            {group !== shown[index - 1]?.group && (
              <Heading size="small" color="quiet">
                {group}
              </Heading>
            )}
            <Option
              role="checkbox"
              label={label}
              detail={detail}
              checked={checked}
              onPress={() =>
                change(checked ? selected.filter((other) => other !== value) : [...selected, value])
              }
            />
          </Fragment>
        );
      })}
      {shown.length === 0 && (
        <Text color="quiet" centered>
          Nothing matches. Try fewer letters.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ done: { flex: 1 } });
