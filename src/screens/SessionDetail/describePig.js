import { LUNG_METHODS } from '../../domain/lungMethods';
import { HEART_FINDINGS } from '../../domain/organs';
import { listPigFindings } from '../../domain/pigFindings';
import { listScoredOrgans } from '../../domain/pigs';

function getFindingLabel({ t, formatPercent }, { code, value }, pig) {
  const name =
    code === 'other' ? t('results.metric.otherHeartFinding') : t(`domain.finding.${code}`);
  if (code === 'pneumonia' && !LUNG_METHODS[pig.scores.lung.method].isGraded) {
    return `${name} ${formatPercent(value / 100, 1)}`;
  }
  if (code === 'milkSpots') {
    return `${name} ${t(`domain.milkSpotBand.${value}`)}`;
  }
  if (HEART_FINDINGS.includes(code)) {
    return `${name} · ${t(`domain.heartSeverity.${value}`)}`;
  }
  return value === null ? name : `${name} ${value}`;
}

/** Returns the pig's `findings` (`{ label, severity }`), and `remarks` on what else it has or lacks. */
export function describePig({ t, formatPercent, pig, organs }) {
  const findings = listPigFindings(pig).map((finding) => ({
    label: getFindingLabel({ t, formatPercent }, finding, pig),
    severity: finding.severity,
  }));
  const unscoredOrgans = organs.filter((organ) => pig.scores[organ] === null);
  const unscoredNames = unscoredOrgans.map((organ) => t(`domain.organ.${organ}`)).join(', ');
  const remarks = [
    findings.length === 0 && listScoredOrgans(pig).length > 0 && t('results.pigs.noFindings'),
    pig.scores.lung?.lobes === null && t('domain.lobesNotAssessable'),
    unscoredOrgans.length > 0 && t('results.pigs.unscoredOrgans', { organs: unscoredNames }),
    pig.photos.length > 0 && t('results.pigs.photoCount', { count: pig.photos.length }),
  ];
  return { findings, remarks: remarks.filter(Boolean) };
}
