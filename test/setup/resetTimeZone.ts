import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

// The first call covers dates that a test file creates while it loads.
setTimeZone(DEFAULT_TIME_ZONE);

beforeEach(() => setTimeZone(DEFAULT_TIME_ZONE));
