import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with separators between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
