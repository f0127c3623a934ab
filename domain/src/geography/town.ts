import type { Coordinates } from '../common';
import type { Municipality, StateCode } from '../shops';

/** A municipality of any size. The coordinates are its centre. */
export interface Town extends Coordinates {
  municipalityKey: string;
  /** Equals `city` of the shops in it. */
  name: string;
  /** Other names that search accepts, such as `Munich`. */
  aliases: string[];
  state: StateCode;
  /** Approximate, for ranking; 0 if unknown. */
  population: number;
}

export interface District extends Coordinates, Municipality {
  name: string;
  population: number;
}
