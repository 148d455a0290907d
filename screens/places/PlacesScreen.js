import { OurMichelinSegment } from '../michelin/OurMichelinSegment.js';
import { RealMichelinSegment } from '../michelin/RealMichelinSegment.js';
import { PlaceLogSegment } from './PlaceLogSegment.js';

// Visited and Wishlist share one component, so the search and the filters carry over between them.
const SEGMENT_COMPONENTS = {
  visited: PlaceLogSegment,
  wishlist: PlaceLogSegment,
  ourMichelin: OurMichelinSegment,
  realMichelin: RealMichelinSegment,
};

export function PlacesScreen({ navigation, route }) {
  const segment = route.params?.segment ?? 'visited';
  const Segment = SEGMENT_COMPONENTS[segment];

  return (
    <Segment
      segment={segment}
      onSegmentChange={(nextSegment) => navigation.setParams({ segment: nextSegment })}
    />
  );
}
