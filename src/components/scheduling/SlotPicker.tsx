import type { ReactNode } from 'react';
import type { InstallPlace } from '@/domain/shops/shop';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { Loaded } from '../ui/Loaded';
import { SlotChoices, type SlotChoiceProps } from './SlotChoices';

interface SlotPickerProps extends SlotChoiceProps {
  shopId: string;
  installPlace: InstallPlace;
  zip: string;
  durationMin: number;
  /** The booking being rescheduled, whose own time counts as free. */
  movedJobId?: string;
}

/** A shop's free slots, in the time zone of the place of work. `refreshCall('listSlots')` reloads them. */
export function SlotPicker({
  shopId,
  installPlace,
  zip,
  durationMin,
  movedJobId,
  ...choiceProps
}: SlotPickerProps): ReactNode {
  const slots = useCallQuery('listSlots', {
    shopId,
    installPlace,
    zip,
    durationMin,
    movedJobId: movedJobId ?? null,
  });
  return (
    <Loaded source={slots} skeletonRows={2}>
      {(data) => <SlotChoices {...data} {...choiceProps} />}
    </Loaded>
  );
}
