import type { Mark } from '~/data/directory/marks';

import { Tag } from './Tag';

const TAGS = {
  within: { label: 'Within previous closing rank', brief: 'Within', tone: 'good', icon: 'check' },
  near: { label: 'Near (within 10%)', brief: 'Near', tone: 'caution', icon: 'alert-triangle' },
  out: { label: 'Out of reach', brief: 'Out of reach', tone: 'quiet', icon: 'minus' },
} as const;

/** `brief` is for a table cell or a crowded row. */
export function MarkTag({ mark, brief = false }: { mark: Mark; brief?: boolean }) {
  const tag = TAGS[mark];
  return <Tag label={brief ? tag.brief : tag.label} tone={tag.tone} icon={tag.icon} />;
}
