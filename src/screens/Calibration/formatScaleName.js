export function formatScaleName(t, { scale, method }) {
  const name = t(`calibration.scale.${scale}`);
  return method ? `${name} · ${t(`catalogue.methodShort.${method}`)}` : name;
}
