import * as handlersByFeature from './handlers';

export const handlers = Object.values(handlersByFeature).flat();
