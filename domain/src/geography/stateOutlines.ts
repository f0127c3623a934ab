// © GeoBasis-DE / BKG 2016, simplified.
import type { FeatureCollection, MultiPolygon } from 'geojson';
import type { StateCode } from '../shops';
import stateOutlinesJson from './stateOutlines.generated.json';

/** For drawing only: a border is off by up to a few kilometres. Positions are `[lng, lat]`. */
export const STATE_OUTLINES: FeatureCollection<MultiPolygon, { state: StateCode }> = JSON.parse(stateOutlinesJson);
