import { useState } from 'react';

import { MAX_DIRECTORY_COURSES } from '@mcg/core';

import { Chip } from '~/components/Chip';
import { type PickerOption, PickerSheet } from '~/components/PickerSheet';
import { Row } from '~/components/Row';
import { courseOptions, managementOptions, stateOptions } from '~/components/pickerOptions';
import type { CollegeFilters } from '~/data/directory/collegeSearch';
import type { CachedDirectory } from '~/data/directory/directory';

const COURSE_LIMIT = {
  count: MAX_DIRECTORY_COURSES,
  message: `Up to ${MAX_DIRECTORY_COURSES} courses`,
};

interface FilterChipProps<Value extends string> {
  title: string;
  /** Called only once the picker opens. */
  options: () => PickerOption<Value>[];
  selected: Value[];
  onChange: (selected: Value[]) => void;
  limit?: typeof COURSE_LIMIT;
}

function FilterChip<Value extends string>({ options, ...picker }: FilterChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const count = picker.selected.length;
  return (
    <>
      <Chip
        fill
        label={count > 0 ? `${picker.title} (${count})` : picker.title}
        active={count > 0}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...picker} options={options()} onClose={() => setOpen(false)} />}
    </>
  );
}

interface FilterChipsProps {
  directory: CachedDirectory;
  filters: CollegeFilters;
  onChange: (changed: Partial<CollegeFilters>) => void;
}

export function FilterChips({ directory, filters, onChange }: FilterChipsProps) {
  return (
    <Row wrap gap={6}>
      <FilterChip
        title="State"
        options={() => stateOptions(directory)}
        selected={filters.states}
        onChange={(states) => onChange({ states })}
      />
      <FilterChip
        title="Management"
        options={() => managementOptions(directory)}
        selected={filters.managements}
        onChange={(managements) => onChange({ managements })}
      />
      <FilterChip
        title="Courses"
        options={() => courseOptions(directory)}
        selected={filters.courseCodes}
        onChange={(courseCodes) => onChange({ courseCodes })}
        limit={COURSE_LIMIT}
      />
    </Row>
  );
}
