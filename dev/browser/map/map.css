.map {
  --sea: #d6e2f5;
  --abroad: #e4e4ee;
  --land: #eeedf6;
  --seoul: #fcfbff;
  --boundary: #dedbec;
  --label: #645f8c;
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  background: var(--sea);
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map-dark {
  --sea: #14234a;
  --abroad: #0d0a1e;
  --land: #100c24;
  --seoul: #191436;
  --boundary: #332c60;
  --label: #aba6d3;
}
.map > svg {
  position: absolute;
  width: 100%;
  height: 100%;
  stroke-linejoin: round;
}
.map-abroad {
  fill: var(--abroad);
}
/* The stroke, about 200 m wide, closes the gaps between neighbouring outlines. */
.map-ground {
  fill: var(--land);
  stroke: var(--land);
  stroke-width: 22;
}
.map-area,
.map-boundary,
.map-polygon {
  fill-rule: evenodd;
  vector-effect: non-scaling-stroke;
}
.map-boundary {
  fill: none;
  stroke: var(--boundary);
}
.map-area {
  fill: var(--land);
  stroke: var(--boundary);
  stroke-width: 0.75;
}
.map-seoul {
  fill: var(--seoul);
}
.map-river {
  fill: none;
  stroke: var(--sea);
  stroke-width: 70;
  stroke-linecap: round;
}
.map-label {
  fill: var(--label);
  stroke: var(--land);
  stroke-opacity: 0.7;
  stroke-width: 2.5px;
  paint-order: stroke;
  font: 10px 'Pretendard-Regular';
  text-anchor: middle;
  dominant-baseline: central;
}
.map-marker {
  position: absolute;
  top: 0;
  left: 0;
  cursor: pointer;
}
.map-user-location {
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 10px rgb(26 115 232 / 20%);
}
