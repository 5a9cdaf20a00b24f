import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Menu } from '../../components/Menu';

type Props<Choice extends string> = Readonly<{
  title: string;
  icon: IconName;
  labels: Readonly<Record<Choice, string>>;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
  /** Marks a choice that hides some captures. */
  emphasised?: boolean;
  testID: string;
}>;

/** Shows the present choice, and opens a menu of the others. */
export function ChoiceChip<Choice extends string>(props: Props<Choice>): ReactElement {
  const { title, labels, chosen, onChoose, ...chip } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={labels[chosen]}
        aria-label={`${title}: ${labels[chosen]}`}
        onPress={() => setOpen(true)}
        {...chip}
      />
      {open && (
        <Menu
          title={title}
          onClosed={() => setOpen(false)}
          items={(Object.keys(labels) as Choice[]).map((choice) => ({
            label: labels[choice],
            icon: choice === chosen ? 'radiobox-marked' : 'radiobox-blank',
            testID: `${chip.testID}-${choice}`,
            run: () => onChoose(choice),
          }))}
        />
      )}
    </>
  );
}
