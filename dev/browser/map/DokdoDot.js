import { DOKDO_LOCATION } from '../../../constants/areas.js';
import { getPixelOf } from './camera.js';

export function DokdoDot({ camera }) {
  const [x, y] = getPixelOf(camera, DOKDO_LOCATION);
  return <circle cx={x} cy={y} r={1.5} fill="var(--label)" />;
}
