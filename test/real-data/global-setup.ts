import { prepareMapFixture } from '../support/map-fixture';

export const setup = () => prepareMapFixture('real');
