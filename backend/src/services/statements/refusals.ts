import { Refusal } from '../refusals';

export const changedMeanwhile = (message: string) => new Refusal(409, { code: 'state_changed', message });
