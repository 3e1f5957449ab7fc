import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** Explains the method, and says so when the farm's `lastSession` used the same one. */
export function LungMethodSummary({ lungMethod, lastSession }) {
  const { t } = useTranslation();
  const sentences = [
    t(`sessionSetup.methodSummary.${lungMethod}`),
    lastSession?.lungMethod === lungMethod &&
      t('sessionSetup.sameMethod', { farm: lastSession.farmName }),
  ];
  return <Banner message={sentences.filter(Boolean).join(' ')} />;
}

/** Warns when this batch could not be compared with the farm's `lastSession`. */
export function LungMethodWarning({ control, lastSession }) {
  const { t } = useTranslation();
  const { field: lungMethod } = useController({ control, name: 'lungMethod' });
  const hasLungs = useWatch({ control, name: 'organs' }).includes('lung');
  if (!hasLungs || lastSession.lungMethod === lungMethod.value) {
    return null;
  }
  const method = t(`domain.lungMethod.${lastSession.lungMethod}`);
  return (
    <Banner
      isFixedLayout
      tone="warning"
      message={t('sessionSetup.differentMethod', { method })}
      action={{
        label: t('sessionSetup.useSameMethod'),
        onPress: () => lungMethod.onChange(lastSession.lungMethod),
      }}
    />
  );
}
