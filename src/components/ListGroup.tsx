import { Children, Fragment } from 'react';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
