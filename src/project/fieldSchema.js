import * as v from 'valibot';
import { MODE_IDS, TONICS } from '../music/modes';
import { MAX_TEMPO, MIN_TEMPO } from './projectLimits';

/** An integer from `minimum` to `maximum`, inclusive. */
export function createIntegerSchema(minimum, maximum) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

export const MODE_SCHEMA = v.picklist(MODE_IDS);
export const TONIC_SCHEMA = v.picklist(TONICS);
export const POSITION_SCHEMA = v.picklist(['above', 'below']);
export const TEMPO_SCHEMA = createIntegerSchema(MIN_TEMPO, MAX_TEMPO);
