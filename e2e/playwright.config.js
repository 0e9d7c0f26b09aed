import { createPlaywrightConfig } from './support/config.js';

export default createPlaywrightConfig({ testDir: 'flows', isSeeded: false });
