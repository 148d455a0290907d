import 'd3-transition';
import { select } from 'd3-selection';
import { zoom } from 'd3-zoom';
import { useEffect, useEffectEvent, useState } from 'react';
import { fitCamera, getFrame, getRegion } from './camera.js';

const SCALE_EXTENT = [0.0008, 30];
const CLICK_DISTANCE = 6;

function measureElement(element) {
  return { width: element.clientWidth, height: element.clientHeight };
}

/** Lets drag, wheel and pinch on `elementRef` move the camera, and reports it as MapView does. */
export function useCamera(elementRef, props) {
  const [view, setView] = useState(null);
  const [behavior] = useState(() => zoom().scaleExtent(SCALE_EXTENT).clickDistance(CLICK_DISTANCE));
  const getPaddedFrame = () => getFrame(measureElement(elementRef.current), props.mapPadding);

  function animateToRegion(region, durationMs = 500) {
    select(elementRef.current)
      .transition()
      .duration(durationMs)
      .call(behavior.transform, fitCamera(region, getPaddedFrame()));
  }

  const reportRegion = useEffectEvent((callbackName, { transform, sourceEvent }) => {
    props[callbackName]?.(getRegion(transform, getPaddedFrame()), {
      isGesture: Boolean(sourceEvent),
    });
  });

  const showInitialRegion = useEffectEvent((selection) => {
    selection.call(behavior.transform, fitCamera(props.initialRegion, getPaddedFrame()));
    props.onMapReady?.();
  });

  useEffect(() => {
    const element = elementRef.current;
    behavior
      .on('zoom', (event) => {
        setView({ camera: event.transform, size: measureElement(element) });
        reportRegion('onRegionChange', event);
      })
      .on('end', (event) => reportRegion('onRegionChangeComplete', event));
    const selection = select(element).call(behavior);
    showInitialRegion(selection);
    return () => {
      behavior.on('zoom end', null);
      selection.interrupt().on('.zoom', null);
    };
  }, [behavior, elementRef]);

  return { view, animateToRegion };
}
