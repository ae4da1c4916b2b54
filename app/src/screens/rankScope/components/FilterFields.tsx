import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '~/components/Card';
import { ChoiceField } from '~/components/ChoiceField';
import { PickerRow } from '~/components/PickerRow';
import { PickerSheet } from '~/components/PickerSheet';
import { SwitchRow } from '~/components/SwitchRow';
import { Heading } from '~/components/Text';
import { courseOptions, managementOptions, stateOptions } from '~/components/pickerOptions';
import type { CachedDirectory } from '~/data/directory/directory';
import { managementLabel } from '~/data/directory/labels';

import type { SearchForm } from '../useSearchForm';
import { courseNames, shortList } from '../wording';

export function FilterFields({
  form,
  directory,
}: {
  form: SearchForm;
  directory: CachedDirectory;
}) {
  const [picker, setPicker] = useState<'courses' | 'states' | 'managements' | null>(null);
  const { courseCodes, states, managements } = form.values;
  const close = () => setPicker(null);
  return (
    <>
      <Heading style={styles.heading}>Where to look</Heading>
      <Card style={styles.card}>
        <SwitchRow
          label="All courses"
          value={courseCodes.length === 0}
          onChange={(all) => (all ? form.set('courseCodes', []) : setPicker('courses'))}
        />
        <PickerRow
          label="Courses"
          value={shortList(courseNames(courseCodes, directory.courses))}
          placeholder="Choose one or more"
          onPress={() => setPicker('courses')}
        />
        <PickerRow
          label="States"
          value={shortList(states)}
          placeholder="All states"
          onPress={() => setPicker('states')}
        />
        <PickerRow
          label="Management"
          value={shortList(managements.map(managementLabel))}
          placeholder="Any management"
          onPress={() => setPicker('managements')}
        />
      </Card>
      <ChoiceField
        label="Data year"
        options={directory.years.map((value) => ({ value, label: String(value) }))}
        value={form.year}
        onChange={(year) => form.set('year', year ?? null)}
      />
      {picker === 'courses' && (
        <PickerSheet
          title="Courses"
          options={courseOptions(directory)}
          selected={courseCodes}
          onChange={(codes) => form.set('courseCodes', codes)}
          onClose={close}
        />
      )}
      {picker === 'states' && (
        <PickerSheet
          title="States"
          options={stateOptions(directory)}
          selected={states}
          onChange={(names) => form.set('states', names)}
          onClose={close}
        />
      )}
      {picker === 'managements' && (
        <PickerSheet
          title="Management"
          options={managementOptions(directory)}
          selected={managements}
          onChange={(names) => form.set('managements', names)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4 },
  card: { paddingTop: 8, gap: 12 },
});
