import { getSeverityColors } from '../../styles';

/** Normal pigs are grey, so that every coloured bar is a lesion. */
export function getBarColor(severity, colors) {
  return severity === 0 ? colors.outline : getSeverityColors(severity).fill;
}
