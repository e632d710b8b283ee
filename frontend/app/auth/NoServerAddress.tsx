import { EntryPage } from './EntryPage';

export const NoServerAddress = () => (
  <EntryPage
    title="No server is set"
    intro="This build does not know its server. Start it with npm run phone, or set EXPO_PUBLIC_SERVER_URL and build it again."
  />
);
