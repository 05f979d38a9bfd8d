import common from './common.json';
import time from './time.json';

export const catalogue = { common, time };
