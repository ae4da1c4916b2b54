import type { Frame, QuestionKey } from './questionSet';

/** An option's key is its position, from 1, which says nothing about how it is scored. */
export const optionKeyAt = (index: number): string => String(index + 1);

export function optionTexts(scales: Frame['scales'], key: QuestionKey): string[] {
  switch (key.type) {
    case 'statement':
      return scales.agreement;
    case 'situation':
      return scales.enjoyment;
    case 'goalPair':
      return key.options.map((option) => option.text);
    case 'attentionCheck':
      return scales[key.scale];
  }
}
