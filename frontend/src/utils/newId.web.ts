const randomDigit = (base: number) => (crypto.getRandomValues(new Uint8Array(1))[0] ?? 0) % base;

// Browsers withhold crypto.randomUUID from plain http, which is how a lot's own network may serve the app.
export const newId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    (place === 'x' ? randomDigit(16) : 8 + randomDigit(4)).toString(16),
  );
