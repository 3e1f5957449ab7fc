import { useResultText } from '../../i18n/resultText';
import { Badge } from '../Badge';

const APPEARANCES = {
  higher: { icon: 'arrow-up', tone: 'lesion' },
  lower: { icon: 'arrow-down', tone: 'primary' },
  unclear: { icon: 'approximately-equal', tone: 'neutral' },
};

export function ChangeBadge({ change, previousSession }) {
  const { describeChange } = useResultText();
  return (
    <Badge {...APPEARANCES[change.direction]} label={describeChange(change, previousSession)} />
  );
}
