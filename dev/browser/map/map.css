.map {
  --sea: #d6e2f5;
  --land: #eeedf6;
  --boundary: #dad7ea;
  --label: #645f8c;
  position: absolute;
  inset: 0;
  overflow: clip;
  background: var(--sea);
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map-dark {
  --sea: #0a0a1c;
  --land: #1a1633;
  --boundary: #2f2857;
  --label: #aba6d3;
}
.map > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}
.map-land,
.map-polygon {
  fill-rule: evenodd;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.map-land {
  fill: var(--land);
  stroke: var(--boundary);
}
.map-label {
  fill: var(--label);
  stroke: var(--land);
  stroke-opacity: 0.7;
  stroke-width: 2.5px;
  paint-order: stroke;
  font: 10px 'Pretendard-SemiBold';
  text-anchor: middle;
}
.map-marker {
  position: absolute;
  top: 0;
  left: 0;
  cursor: pointer;
}
