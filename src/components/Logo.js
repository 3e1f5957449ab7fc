import { LungDiagram } from './LungDiagram';

const LOGO_LOBES = {
  cranialLeft: { severity: 0.25 },
  cranialRight: { severity: 0.25 },
  middleLeft: { severity: 0.5 },
  middleRight: { severity: 0.75 },
  caudalLeft: { severity: 0 },
  caudalRight: { severity: 0 },
  accessory: { severity: 0 },
};

export function Logo({ height, background = 'feature' }) {
  return <LungDiagram lobes={LOGO_LOBES} height={height} background={background} />;
}
