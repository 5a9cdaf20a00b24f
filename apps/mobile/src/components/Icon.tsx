import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { type Colour, usePalette } from '../theme/palette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = Readonly<{ name: IconName; size?: number; colour?: Colour }>;

/** A decorative icon. The control that holds it carries the name. */
export function Icon({ name, size = 20, colour = 'ink' }: Props): ReactElement {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[colour]} />
  );
}
