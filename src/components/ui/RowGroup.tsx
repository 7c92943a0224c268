import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

export function Divider(): ReactElement {
  return <View className="h-px bg-divider" />;
}

/** Puts a divider between each two children. */
export function RuledRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of ruled rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-4">
      <RuledRows>{children}</RuledRows>
    </Card>
  );
}
