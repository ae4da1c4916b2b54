import type { CachedDirectory } from '~/cache/directory';

import { byDegreeAndName, courseLabel, managementLabel } from './seats';

export const stateOptions = ({ states }: CachedDirectory) =>
  states.map((state) => ({ value: state, label: state }));

export const managementOptions = ({ managements }: CachedDirectory) =>
  managements.map((management) => ({ value: management, label: managementLabel(management) }));

export const courseOptions = ({ courses }: CachedDirectory) =>
  [...courses]
    .sort(byDegreeAndName)
    .map((course) => ({ value: course.code, label: courseLabel(course), group: course.degree }));
