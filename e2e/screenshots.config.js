import { createPlaywrightConfig } from './support/config.js';

export default createPlaywrightConfig({ testDir: 'screenshots', isSeeded: true });
