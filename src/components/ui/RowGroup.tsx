import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with separators between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
