import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers withhold crypto.randomUUID from plain http, which is how a lot's own network may serve the app.
export const newId = () => v4({ random: getRandomBytes(16) });
