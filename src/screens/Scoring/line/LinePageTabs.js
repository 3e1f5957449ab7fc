import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useScoring } from '../ScoringContext';
import { useLungTotalText } from '../useLungTotalText';

/** The lung page's tab carries the running total, for which a short screen has no other room. */
export const LinePageTabs = observer(function LinePageTabs() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const { value, maximum = '' } = useLungTotalText();
  const otherOrgan = editor.session.organs.find((organ) => organ !== 'lung');
  return (
    <SegmentedControl
      isEvenlyDivided
      options={[
        { value: 'lung', label: `${t('domain.organ.lung')} · ${value} ${maximum}`.trim() },
        { value: otherOrgan, label: t('scoring.otherOrgans') },
      ]}
      value={editor.activeOrgan === 'lung' ? 'lung' : otherOrgan}
      onChange={editor.selectOrgan}
    />
  );
});
