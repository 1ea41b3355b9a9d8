import { Card } from '../../../components/common/Card';
import { CardHeading } from '../panels/CardHeading';
import { DialPair } from './DialPair';

/** Both dials in a card. */
export function DialCard({ model, style }) {
  return (
    <Card style={style}>
      <CardHeading title="Character" />
      <DialPair model={model} />
    </Card>
  );
}
