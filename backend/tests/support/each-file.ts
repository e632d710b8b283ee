import { afterAll } from 'vitest';
import { cleanUpAll } from './clean-up';

afterAll(cleanUpAll);
