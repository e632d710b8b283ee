import { emptySchema } from '@lotkeeper/core';
import * as z from 'zod';
import { checkDatabase } from '../services/site/health';
import { route, type Api } from './route';

export function systemRoutes(api: Api): void {
  api.get('/health', route('anyone', 'Succeeds once the database answers', {}, emptySchema), async () => {
    await checkDatabase(api.context);
    return {};
  });

  api.get('/openapi.json', route('anyone', 'This description', {}, z.looseObject({})), async () => ({
    ...api.swagger(),
  }));
}
