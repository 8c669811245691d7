import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider(): ReactNode {
  return <View className="h-px bg-surface-divider" />;
}

/** A card of a few rows with dividers. A list that grows with the herd needs `CardList`. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View className="rounded-card border border-surface-border bg-surface-card px-4">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
