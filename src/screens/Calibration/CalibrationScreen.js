import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { CalibrationStore } from '../../stores/CalibrationStore';
import { useDefaultLungMethod } from '../hooks/useDefaultLungMethod';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { SetupStep } from './SetupStep';

const FIRST_SCALE_BY_ORGAN = { intestine: 'ileitis', liver: 'milkSpots' };

export const CalibrationScreen = observer(function CalibrationScreen({ navigation, route }) {
  const workspace = useWorkspace();
  const [store] = useState(() => new CalibrationStore(workspace));
  const resultsQuery = useLiveQuery(useCallback(() => store.loadResults(), [store]));
  const [settings, setSettings] = useState({
    scale: FIRST_SCALE_BY_ORGAN[route.params?.organ] ?? 'lobe',
    method: useDefaultLungMethod(),
  });
  const { round } = store;

  if (round === null) {
    return (
      <SetupStep
        store={store}
        resultsQuery={resultsQuery}
        settings={settings}
        onChange={(changes) => setSettings({ ...settings, ...changes })}
        onBack={navigation.goBack}
      />
    );
  }
  const Step = round.questionIndex < round.questions.length ? QuestionStep : ResultStep;
  return <Step store={store} navigation={navigation} />;
});
