import { StyleSheet } from 'react-native';
import { useResultText } from '../../i18n/resultText';
import { ChangeBadge } from './ChangeBadge';
import { Explainable } from './Explainable';

/** A change badge that says on a tap how the change was judged. Without `change` it is empty. */
export function ExplainedChange({ change, previousSession, style }) {
  const { describeChange } = useResultText();
  if (!change) {
    return null;
  }
  const label = describeChange(change, previousSession);
  return (
    <Explainable term="change" label={label} style={[styles.target, style]}>
      <ChangeBadge change={change} previousSession={previousSession} />
    </Explainable>
  );
}

const styles = StyleSheet.create({ target: { flexDirection: 'row', alignItems: 'center' } });
