import { createFunctions } from '@drehpunkt/functions/src/createFunctions';
import { createDevContext } from './devContext';

module.exports = createFunctions(createDevContext);
