import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '~/components/Card';
import { PickerRow } from '~/components/PickerRow';
import { PickerSheet } from '~/components/PickerSheet';
import { SwitchRow } from '~/components/SwitchRow';
import {
  degreeOptions,
  managementOptions,
  specialtyOptions,
  stateOptions,
} from '~/components/pickerOptions';
import {
  ALL_COURSES,
  asSpecialtiesAndDegrees,
  choosesCourses,
  specialtyGroupsOf,
} from '~/data/directory/courses';
import type { CachedDirectory } from '~/data/directory/directory';
import { regionsOf } from '~/data/directory/regions';

import { filterNames } from '../wording';
import type { SearchForm } from './useSearchForm';

type Picker = 'Specialties' | 'Degrees' | 'States' | 'Management';

interface FilterFieldsProps {
  form: SearchForm;
  directory: CachedDirectory;
}

function OpenPicker(props: FilterFieldsProps & { title: Picker; onClose: () => void }) {
  const { form, directory, ...sheet } = props;
  const courses = asSpecialtiesAndDegrees(form.values, directory.courses);
  switch (sheet.title) {
    case 'Specialties':
      return (
        <PickerSheet
          {...sheet}
          options={specialtyOptions(directory)}
          sets={specialtyGroupsOf(directory.courses)}
          selected={courses.specialties}
          onChange={(specialties) => form.change({ ...courses, specialties })}
        />
      );
    case 'Degrees':
      return (
        <PickerSheet
          {...sheet}
          options={degreeOptions(directory, courses)}
          selected={courses.degrees}
          onChange={(degrees) => form.change({ ...courses, degrees })}
        />
      );
    case 'States':
      return (
        <PickerSheet
          {...sheet}
          options={stateOptions(directory)}
          sets={regionsOf(directory.states)}
          selected={form.values.states}
          onChange={(states) => form.change({ states })}
        />
      );
    case 'Management':
      return (
        <PickerSheet
          {...sheet}
          options={managementOptions(directory)}
          selected={form.values.managements}
          onChange={(managements) => form.change({ managements })}
        />
      );
  }
}

export function FilterFields({ form, directory }: FilterFieldsProps) {
  const [picker, setPicker] = useState<Picker | null>(null);
  const names = filterNames(form.values, directory);
  const row = (label: Picker, value: string, placeholder: string) => (
    <PickerRow
      label={label}
      value={value}
      placeholder={placeholder}
      onPress={() => setPicker(label)}
    />
  );
  return (
    <Card style={styles.card}>
      <SwitchRow
        label="All courses"
        value={!choosesCourses(form.values)}
        onChange={(all) => (all ? form.change(ALL_COURSES) : setPicker('Specialties'))}
      />
      {row('Specialties', names.courses || names.specialties, 'Any specialty')}
      {row('Degrees', names.degrees, names.courses ? 'As named above' : 'Any degree')}
      {row('States', names.states, 'All states')}
      {row('Management', names.managements, 'Any management')}
      {picker && (
        <OpenPicker
          title={picker}
          form={form}
          directory={directory}
          onClose={() => setPicker(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 8, gap: 12 } });
