import type { IconName } from '../../components/Icon';
import type { Verdict } from '../../domain/comparison/verdict';
import type { Tone } from '../../theme/palette';

export const VERDICT_LOOKS: Readonly<Record<Verdict['kind'], readonly [IconName, Tone]>> = {
  sameBytes: ['equal', 'brand'],
  sameText: ['equal', 'brand'],
  sameArticle: ['approximately-equal', 'brand'],
  articleChanged: ['not-equal-variant', 'caution'],
  notCompared: ['alert-circle-outline', 'alarm'],
};
