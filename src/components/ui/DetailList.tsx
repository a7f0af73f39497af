import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Divider } from './Divider';

// A longer label wraps beside its value. A value that does not fit moves under its label.
const MAX_UNWRAPPED_LABEL_LENGTH = 16;

export interface DetailRow {
  label: string;
  /** A row with no value is left out. */
  value: string | null | undefined;
}

export function DetailList({ rows }: { rows: DetailRow[] }): ReactNode {
  return (
    <View className="rounded-lg border border-border bg-surface px-4 py-1">
      {rows
        .filter((row) => row.value)
        .map(({ label, value }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <View className="flex-row flex-wrap justify-between gap-x-4 py-2.5">
              <AppText
                tone="muted"
                className={`shrink grow ${label.length > MAX_UNWRAPPED_LABEL_LENGTH ? 'basis-1/2' : ''}`}
              >
                {label}
              </AppText>
              <AppText isBold selectable className="shrink">
                {value}
              </AppText>
            </View>
          </Fragment>
        ))}
    </View>
  );
}
